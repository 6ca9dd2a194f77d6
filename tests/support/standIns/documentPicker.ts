import { device, failIfBroken } from '../device';

let isOpen = false;
let copies = 0;

export async function getDocumentAsync({ copyToCacheDirectory = true } = {}) {
  if (isOpen) throw new Error('Different document picking in progress');
  isOpen = true;
  await Promise.resolve();
  isOpen = false;
  failIfBroken('documentPicker');
  if (!device.documentToPick) return { canceled: true, assets: null };

  const { name, content, mimeType } = device.documentToPick;
  // The copy stays in the app's cache until the app deletes it.
  const folder = copyToCacheDirectory ? 'file:///cache/DocumentPicker' : 'content://documents';
  const uri = `${folder}/${(copies += 1)}`;
  device.files.set(uri, content);
  const size = Buffer.from(content).length;
  return { canceled: false, assets: [{ name, uri, size, mimeType, lastModified: 0 }] };
}
