export const sessionResource = {};
