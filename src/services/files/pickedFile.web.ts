import type { takePickedBytes as takeOnPhone } from './pickedFile';

export const takePickedBytes: typeof takeOnPhone = async ({ uri, file }, maxBytes) => {
  URL.revokeObjectURL(uri);
  return file && file.size <= maxBytes ? new Uint8Array(await file.arrayBuffer()) : null;
};
