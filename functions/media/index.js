export const mediaResource = {};
