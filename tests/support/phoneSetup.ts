// The decoding library takes Node's Buffer as a sign of Node's TextDecoder. A phone has neither, so it loads as it would there.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
jest.requireActual('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;

// react-native-modal uses this deprecated module, of which React Native warns at its first use.
const warn = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
void jest.requireActual('react-native').InteractionManager;
warn.mockRestore();
