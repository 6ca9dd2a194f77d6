import { device } from '../device';

// Keeps tests apart from whatever profile a publisher builds in.
Object.defineProperty(module.exports, 'BUNDLED_PROFILE', { get: () => device.bundledProfile });
