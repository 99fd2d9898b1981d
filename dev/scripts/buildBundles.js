import path from 'node:path';
import { buildBundle, PLATFORMS } from './releaseBundle.js';

for (const platform of PLATFORMS) {
  const { bytecodePath, byteCount } = await buildBundle(platform);
  console.log(`${path.relative(process.cwd(), bytecodePath)}: ${(byteCount / 1e6).toFixed(2)} MB`);
}
