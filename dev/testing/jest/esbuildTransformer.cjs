// Converts ES modules to CommonJS for Jest. Code that needs no React Native syntax uses this in
// place of Babel, which is many times slower and has no `import.meta`.
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { transformSync } = require('esbuild');

const MODULE_STATEMENT_PATTERN = /(^|[;}])\s*(export|import)[\s{*'"]/m;

module.exports = {
  process(source, filePath) {
    if (filePath.includes('node_modules') && !MODULE_STATEMENT_PATTERN.test(source)) {
      return { code: source };
    }
    return transformSync(source, {
      format: 'cjs',
      loader: 'jsx',
      jsx: 'automatic',
      sourcefile: filePath,
      sourcemap: true,
      supported: { 'dynamic-import': false },
      define: {
        'import.meta.url': JSON.stringify(pathToFileURL(filePath)),
        'import.meta.dirname': JSON.stringify(path.dirname(filePath)),
      },
    });
  },
};
