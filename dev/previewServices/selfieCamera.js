export const selfieCamera = {};
