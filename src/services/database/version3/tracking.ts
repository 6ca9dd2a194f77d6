export const TRACKING = ``;
