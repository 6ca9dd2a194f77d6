import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { isUnused, UNUSED } from '../../metro.unused';
import { dependencies, devDependencies } from '../../package.json';

const installed = (file) => path.resolve('node_modules', file);

test('a library’s unused part is left out for that library, and for no other code', () => {
  const devtools = installed('expo/devtools.js');
  expect(isUnused(installed('expo-sqlite/build/index.js'), devtools, 'web')).toBe(true);
  expect(isUnused(installed('expo-router/build/index.js'), devtools, 'web')).toBe(false);

  const toggle = installed('react-native-web/dist/exports/Switch/index.js');
  expect(isUnused(installed('react-native-web/dist/index.js'), toggle, 'web')).toBe(true);
  expect(isUnused(path.resolve('src/app/_layout.tsx'), toggle, 'web')).toBe(false);
});

test.each(['ios', 'android'])('nothing is left out on %s, where no test runs a release', (platform) => {
  const leftOut = UNUSED.flatMap(({ by, parts }) =>
    parts.filter((part) => isUnused(installed(by), installed(`${part}.js`), platform)),
  );
  expect(leftOut).toEqual([]);
});

test('a part is matched by its whole name', () => {
  const importer = installed('expo-router/build/react-navigation/elements/index.js');
  const header = (name) => installed(`expo-router/build/react-navigation/elements/Header/${name}.js`);
  expect(isUnused(importer, header('Header'), 'web')).toBe(true);
  expect(isUnused(importer, header('HeaderShownContext'), 'web')).toBe(false);
});

test('every listed part still exists, so that an upgrade cannot bring it back unseen', () => {
  const exists = (part) =>
    readdirSync(path.dirname(installed(part))).some((name) => name.split('.')[0] === path.basename(part));
  expect(UNUSED.flatMap(({ parts }) => parts).filter((part) => !exists(part))).toEqual([]);
});

test('the router takes no component from the index that is left out of it', () => {
  const router = installed('expo-router/build');
  const source = readdirSync(router, { recursive: true })
    .filter((file) => file.endsWith('.js') && !/drawer|top-tabs|navigation\/stack/.test(file))
    .map((file) => readFileSync(path.join(router, file), 'utf8'))
    .join();
  const taken = new Set([...source.matchAll(/react_native_1\.(\w+)/g)].map(([, name]) => name));
  const index = installed('react-native-web/dist/index.js');
  expect(taken).toContain('View');
  expect(
    [...taken].filter((name) =>
      isUnused(index, installed(`react-native-web/dist/exports/${name}/index.js`), 'web'),
    ),
  ).toEqual([]);
});

test('each patched package is pinned to the version of its patch', () => {
  const patches = readdirSync('patches').map((file) => file.replace('.patch', '').split('+'));
  expect(patches.length).toBeGreaterThan(0);
  for (const words of patches)
    expect({ ...dependencies, ...devDependencies }[words.slice(0, -1).join('/')]).toBe(words.at(-1));
});
