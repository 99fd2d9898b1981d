export const accountReducer = (state = {}) => state;
