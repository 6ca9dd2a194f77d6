import { Platform } from 'react-native';

import { saveAcceptance } from '@/features/disclaimer/acceptance';
import { readSetup, saveSetup } from '@/services/provider/gateway/providerSetup';

import { eventually, launch, open, press, screen, sees } from '../support/app';
import { device } from '../support/device';
import { KEY } from '../support/loopbackProvider';
import { givenAlert, givenPremium, givenScan, withProvider } from '../support/records';

const isAndroid = Platform.OS === 'android';
const provider = withProvider({ connected: false });

const storedKey = async () => (await readSetup()).key;

describe('with a key in the keychain', () => {
  beforeEach(() => {
    device.bundledProfile = JSON.stringify(provider.profile());
    device.keychain.set('providerKey', { password: JSON.stringify({ origin: provider.url, key: KEY }) });
  });

  test('a new install starts without it, and keeps the next one through a restart', async () => {
    launch();
    await sees('I understand');
    await eventually(() => expect(device.keychain.size).toBe(0));
    await press('I understand');
    await sees(/^No scans yet/);
    await saveSetup(device.bundledProfile, 'a-new-key');
    screen.unmount();
    launch();
    await sees(/^No scans yet/);
    expect(await storedKey()).toBe('a-new-key');
  });

  test('a new install never reads it, though the keychain was locked at the first launch', async () => {
    device.broken.keychain = true;
    launch();
    await press('I understand');
    await sees(/^No scans yet/);
    screen.unmount();
    device.broken.keychain = false;
    expect(await storedKey()).toBeNull();
  });

  test('an upgrade keeps it', async () => {
    await open();
    await sees(/^No scans yet/);
    expect(await storedKey()).toBe(KEY);
  });

  test('settings that cannot be read are not taken for a new install', async () => {
    await saveAcceptance();
    device.broken.preferenceReads = true;
    launch();
    await sees('I understand');
    device.broken.preferenceReads = false;
    expect(await storedKey()).toBe(KEY);
  });
});

describe('an alert that is met', () => {
  beforeEach(async () => {
    await saveSetup(JSON.stringify(provider.profile()), KEY);
    await Promise.all([givenPremium(), givenAlert()]);
    device.permission = 'granted';
    provider.stock('ACME', { price: 151 });
  });

  test('drops down over the open app', async () => {
    await open();
    await eventually(() => expect(device.notified).toHaveLength(1));
    expect(device.droppedDown).toEqual(device.notified);
  });

  if (isAndroid) {
    test('shows as a banner when its channel is switched off, as Settings says', async () => {
      device.channels.set('price-alerts', { importance: 2 });
      await open();
      await sees(/ACME.*150/);
      await press('Settings');
      await sees(/^Not allowed\. Price alerts show as a banner/);
      expect(device.notified).toEqual([]);
    });
  }
});

describe('a free user’s Result', () => {
  const hosts = (matches) =>
    screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && matches(node));

  beforeEach(async () => {
    await open(`/result/${(await givenScan('ACME')).id}`);
    await sees('Advanced metrics');
  });

  test('gives each blur what Android needs: a method and a view to blur', async () => {
    await screen.findAllByLabelText('Locked');
    const blurs = screen.UNSAFE_root.findAll(({ props }) => props.blurTarget !== undefined);
    expect(blurs.length).toBeGreaterThanOrEqual(4);
    for (const { props } of blurs)
      expect(props).toMatchObject({
        blurMethod: 'dimezisBlurView',
        blurTarget: { current: expect.anything() },
      });
  });

  test('draws its icons as shapes, which large text cannot outgrow', () => {
    expect(hosts(({ type }) => (isAndroid ? /RNSVGPath/ : /SymbolModule/).test(type)).length).toBeGreaterThan(
      0,
    );
  });
});
