const IS_LITTLE_ENDIAN: Record<number, boolean> = { 0xfffe: true, 0xfeff: false };

/** A profile file's text. Windows tools save UTF-16, which the `TextDecoder` on phones cannot read. */
export function profileFileText(bytes: Uint8Array): string {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const isLittleEndian = bytes.length < 2 ? undefined : IS_LITTLE_ENDIAN[view.getUint16(0)];
  if (isLittleEndian === undefined) return new TextDecoder().decode(bytes);
  const unitAt = (index: number) => String.fromCharCode(view.getUint16(2 + 2 * index, isLittleEndian));
  return Array.from({ length: Math.floor(bytes.length / 2) - 1 }, (_, index) => unitAt(index)).join('');
}
