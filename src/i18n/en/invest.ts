export const invest = {};
