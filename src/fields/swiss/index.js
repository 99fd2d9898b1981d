export const swissFieldTypes = {};
