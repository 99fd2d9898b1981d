export const locationFieldTypes = {};
