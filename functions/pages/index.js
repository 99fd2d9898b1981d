import { createRequire } from 'node:module';
import { Router } from 'express';

const FONT_PATHS = new Map([
  ['inter-400.ttf', '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'],
  ['inter-600.ttf', '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'],
]);

/** Returns the absolute path of the font served as `fileName`, a key of `FONT_PATHS`. */
export function resolveFontPath(fileName) {
  return createRequire(import.meta.url).resolve(FONT_PATHS.get(fileName));
}

function createRouter() {
  return Router().get('/fonts/:fileName', (request, response, next) => {
    if (!FONT_PATHS.has(request.params.fileName)) {
      next();
      return;
    }
    response.set('Cache-Control', 'public, max-age=31536000, immutable');
    response.sendFile(resolveFontPath(request.params.fileName), { dotfiles: 'allow' });
  });
}

export const pageResource = { createRouter };
