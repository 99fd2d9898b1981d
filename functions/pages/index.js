import { Router } from 'express';
import { z } from 'zod';
import { parseInput } from '../http/validation.js';
import { FONT_PATHS } from './fonts.js';

const fontRequestSchema = z.object({ weight: z.enum(Object.keys(FONT_PATHS)) });

function createRouter() {
  return Router().get('/fonts/inter-:weight.ttf', (request, response) => {
    const { weight } = parseInput(fontRequestSchema, request.params);
    response.set('Cache-Control', 'public, max-age=31536000, immutable');
    response.sendFile(FONT_PATHS[weight], { dotfiles: 'allow' });
  });
}

export const pageResource = { createRouter };
