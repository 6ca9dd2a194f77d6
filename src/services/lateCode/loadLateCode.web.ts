import { LateCodeError } from './lateCodeError';

// A host that answers unknown paths with its page gives a script that loads, but holds no module.
const NOT_FETCHED = /AsyncRequireError|unknown module/i;

export async function loadLateCode<T>(load: () => Promise<T>): Promise<T> {
  try {
    return await load();
  } catch (error) {
    if (!NOT_FETCHED.test(String(error))) throw error;
    const page = await fetch('/', { method: 'HEAD', cache: 'no-store' }).catch(() => null);
    throw new LateCodeError(page?.ok ? 'replaced' : 'offline', error);
  }
}
