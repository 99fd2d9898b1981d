export const reportResource = {};
