import { device, failIfBroken } from '../device';

export const Paths = { cache: { uri: 'file:///cache' } };

class Entry {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }
}

export class Directory extends Entry {
  get exists() {
    return [...device.files.keys()].some((uri) => uri.startsWith(this.uri));
  }
  delete() {
    for (const uri of [...device.files.keys()]) if (uri.startsWith(this.uri)) device.files.delete(uri);
  }
}

export class File extends Entry {
  create({ overwrite }) {
    if (device.files.has(this.uri) && !overwrite) throw new Error('The file exists');
    device.files.set(this.uri, '');
  }
  write(text) {
    failIfBroken('files');
    device.files.set(this.uri, text);
  }
}

export async function shareAsync(uri, options) {
  device.shared.push({ uri, text: device.files.get(uri), ...options });
}
