import { act } from '@testing-library/react-native';
import * as SplashScreen from 'expo-router/build/utils/splash';
import { DeviceEventEmitter, FlatList } from 'react-native';

import { scrollToNearest } from '@/components/ui/scrollToNearest';

import { eventually, fireEvent, launch, open, press, screen, sees } from '../support/app';

jest.mock('expo-router/build/utils/splash', () => ({
  ...jest.requireActual('expo-router/build/utils/splash'),
  __esModule: true,
  hide: jest.fn(),
}));
// Nothing is laid out under Jest, so there is nothing to measure.
jest.mock('@/components/ui/scrollToNearest');

test('the splash is hidden each time that the root mounts, as when a scene reconnects', async () => {
  launch();
  await sees('I understand');
  screen.unmount();
  SplashScreen.hide.mockClear();
  launch();
  await sees('I understand');
  await eventually(() => expect(SplashScreen.hide).toHaveBeenCalledTimes(1));
});

test('a multi-line field is brought above the keyboard while it has the focus, and not after', async () => {
  const showKeyboard = () =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 544, height: 300 } });
  jest.spyOn(FlatList.prototype, 'getScrollResponder').mockReturnValue({});
  await open('/watchlist');
  await press('Add stocks');
  const field = await screen.findByLabelText('Tickers');
  scrollToNearest.mockClear();
  await act(async () => fireEvent(field, 'focus'));
  showKeyboard();
  expect(scrollToNearest).toHaveBeenCalledTimes(1);
  await act(async () => fireEvent(field, 'blur'));
  showKeyboard();
  expect(scrollToNearest).toHaveBeenCalledTimes(1);
});
