export const mediaFieldTypes = {};
