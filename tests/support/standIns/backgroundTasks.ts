import { device } from '../device';

export const BackgroundTaskResult = { Success: 1, Failed: 2 };
export const definedTasks = new Map();

export const defineTask = (name, task) => definedTasks.set(name, task);
export const unregisterTaskAsync = async (name) => void device.registeredTasks.delete(name);

export async function registerTaskAsync(name, options) {
  if (!definedTasks.has(name)) throw new Error(`Task '${name}' is not defined`);
  device.registeredTasks.set(name, options);
}
