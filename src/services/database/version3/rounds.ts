export const ROUNDS = ``;
