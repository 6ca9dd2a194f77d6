export const FIGURES = ``;
