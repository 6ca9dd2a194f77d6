// The same call, over the browser's own decoders.
export { legacyHookDecode as fileText } from '@exodus/bytes/encoding-browser.js';
