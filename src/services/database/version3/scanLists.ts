export const SCAN_LISTS = ``;
