/** Everything a phone holds outside the app. The stand-ins read and write it, and tests inspect or break it. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    preferences: new Map(),
    keychain: new Map(),
    databases: new Map(),
    files: new Map(),
    // The length of each write to a file.
    writes: [],
    writesUntilFull: Infinity,
    shared: [],
    // What the user picks next: { name, content }, as text or bytes. Null cancels the picker.
    documentToPick: null,
    // What the system's network stack keeps: replies by URL, and cookies by host.
    httpCache: new Map(),
    cookies: new Map(),
    notified: [],
    // The notifications that also dropped down over the open app.
    droppedDown: [],
    channels: new Map(),
    permission: 'undetermined',
    permissionPrompts: 0,
    tapListeners: new Set(),
    lastTap: null,
    registeredTasks: new Map(),
    bundledProfile: null,
    // Set one of these to make that part fail. `sql` is [pattern, message].
    broken: {},
  });
}

export function failIfBroken(part) {
  if (device.broken[part]) throw new Error(`raw ${part} failure`);
}

resetDevice();
