import { createRequire } from 'node:module';

const { resolve } = createRequire(import.meta.url);

/** The absolute path of each Inter font file, by font weight. */
export const FONT_PATHS = {
  400: resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  600: resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};
