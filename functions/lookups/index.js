export const lookupResource = {};
