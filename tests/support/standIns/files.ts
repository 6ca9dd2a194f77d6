import { device, failIfBroken } from '../device';

export const Paths = { cache: { uri: 'file:///cache' } };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
}

export class Directory extends Entry {
  #files = () => [...device.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));

  get exists() {
    return this.#files().length > 0;
  }
  delete() {
    if (!this.exists) throw new Error('The directory does not exist');
    for (const uri of this.#files()) device.files.delete(uri);
  }
}

export class File extends Entry {
  #content() {
    failIfBroken('files');
    if (!this.exists) throw new Error('The file does not exist');
    return Buffer.from(device.files.get(this.uri));
  }

  get exists() {
    return device.files.has(this.uri);
  }
  get size() {
    return this.exists ? this.#content().length : 0;
  }
  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error('The file exists');
    device.files.set(this.uri, '');
  }
  write(text, { append } = {}) {
    failIfBroken('files');
    if (device.writes.push(text.length) > device.writesUntilFull) throw new Error('No space left on device');
    device.files.set(this.uri, append ? (device.files.get(this.uri) ?? '') + text : text);
  }
  delete() {
    if (!device.files.delete(this.uri)) throw new Error('The file does not exist');
  }
  bytes = async () => Uint8Array.from(this.#content());
  arrayBuffer = async () => (await this.bytes()).buffer;
  text = async () => this.#content().toString();
}

export async function shareAsync(uri, options) {
  device.shared.push({ uri, text: device.files.get(uri), ...options });
}
