export const dataTransfer = {};
