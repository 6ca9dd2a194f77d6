// The native half of expo/fetch over Node's sockets, with the states and faults of its Swift and Kotlin source.
import { EventEmitter } from 'node:events';
import http from 'node:http';

import { Platform } from 'react-native';

import { device } from '../device';

const isAndroid = Platform.OS === 'android';
const bridge = () => new Promise((resolve) => setImmediate(resolve));

// Expo's subclass overrides the public names, so the native side keeps its own state.
const sides = new WeakMap();

class NativeSide extends EventEmitter {
  state = 'started';
  chunks = [];

  constructor(response) {
    super();
    this.response = response;
  }
  enter(state) {
    this.state = state;
    this.emit('state');
  }
  async reaches(...states) {
    while (!states.includes(this.state)) await EventEmitter.once(this, 'state');
  }
  take() {
    return Uint8Array.from(Buffer.concat(this.chunks.splice(0)));
  }
  begin(head) {
    this.head = head;
    this.enter('received');
  }
  receive(chunk) {
    if (this.state === 'received') this.chunks.push(chunk);
    if (this.state === 'streaming') this.response.emit('didReceiveResponseData', Uint8Array.from(chunk));
  }
  end(error) {
    if (['completed', 'failed'].includes(this.state)) return;
    if (this.state === 'streaming')
      this.response.emit(error ? 'didFailWithError' : 'didComplete', error?.message);
    this.error = error;
    // Android marks a body complete however its reading ended.
    this.enter(error && !(isAndroid && this.head) ? 'failed' : 'completed');
    this.response.emit('readyForJSFinalization');
  }
  async wholeBody() {
    await this.reaches('completed', 'failed');
    if (this.state === 'failed') throw this.error;
    return this.take();
  }
}

class NativeResponse extends EventEmitter {
  constructor() {
    super();
    sides.set(this, new NativeSide(this));
  }
  get status() {
    return sides.get(this).head.status;
  }
  get _rawHeaders() {
    return Object.entries(sides.get(this).head.headers).map(([name, value]) => [name, String(value)]);
  }
  async arrayBuffer() {
    return (await sides.get(this).wholeBody()).buffer;
  }
  async text() {
    return Buffer.from(await sides.get(this).wholeBody()).toString();
  }
  async startStreaming() {
    await bridge();
    const side = sides.get(this);
    if (side.state === 'completed') return side.take();
    if (side.state === 'received') {
      side.enter('streaming');
      this.emit('didReceiveResponseData', side.take());
    }
    return null;
  }
  async cancelStreaming() {
    sides.get(this).enter('ignoring');
  }
}

class NativeRequest {
  constructor(response) {
    this.side = sides.get(response);
  }

  async start(url, { credentials, headers: pairs, redirect }) {
    const headers = Object.fromEntries(pairs.map(([name, value]) => [name.toLowerCase(), value]));
    this.send(url, { headers, hasCookies: credentials === 'include', follows: redirect === 'follow' });
    await this.side.reaches('received', 'completed', 'failed');
    if (!this.side.head) throw this.side.error;
  }

  // Only Android's cache is modelled. On iOS a config plugin takes the cache away.
  send(url, options) {
    const { side } = this;
    const { host } = new URL(url);
    const cacheControl = options.headers['cache-control'] ?? '';
    const cached = !cacheControl.includes('no-cache') && device.httpCache.get(url);
    if (cached) {
      side.begin(cached.head);
      cached.body.forEach((chunk) => side.receive(chunk));
      return side.end();
    }

    const cookie = options.hasCookies && device.cookies.get(host);
    this.socket = http.get(url, { agent: false, headers: { ...options.headers, ...(cookie && { cookie }) } });
    this.socket.on('error', (error) => side.end(error));
    this.socket.on('response', (reply) => {
      const head = { status: reply.statusCode, headers: reply.headers };
      if (options.follows && head.headers.location) return this.send(head.headers.location, options);
      if (options.hasCookies && head.headers['set-cookie'])
        device.cookies.set(host, head.headers['set-cookie'][0]);
      const body = [];
      const isKept =
        isAndroid && /max-age/.test(head.headers['cache-control']) && !cacheControl.includes('no-store');
      if (isKept) device.httpCache.set(url, { head, body });
      side.begin(head);
      reply.on('data', (chunk) => body.push(chunk) && side.receive(chunk));
      reply.on('error', (error) => side.end(error));
      reply.on('end', () => side.end());
    });
  }

  async cancel() {
    this.socket?.destroy();
    this.side.end(new Error('Fetch request has been canceled'));
  }
}

export const ExpoFetchModule = { NativeRequest, NativeResponse };
