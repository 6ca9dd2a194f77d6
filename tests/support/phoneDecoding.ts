// The decoding library takes Node's Buffer as a sign of Node's TextDecoder. A phone has neither, so it loads as it would there.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;
