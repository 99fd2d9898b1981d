export const signatureFieldTypes = {};
