export const signInResource = {};
