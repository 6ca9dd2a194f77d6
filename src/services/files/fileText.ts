import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

/** UTF-8, or UTF-16 where a byte order mark says so, which the `TextDecoder` on phones cannot read. */
export const fileText = (bytes: Uint8Array): string => legacyHookDecode(bytes);
