// The list alone, since the router's test library replaces Reanimated with a mock that computes nothing.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement, useState } from 'react';
import { View } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';

import { GestureList } from '@/features/watchlist/components/GestureList';

jest.mock('expo-router', () => ({ useFocusEffect() {} }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const ROW = 78;
const HIDDEN_TOO = { includeHiddenElements: true };

async function frames() {
  for (let frame = 0; frame < 12; frame += 1) await act(() => new Promise(requestAnimationFrame));
}

const order = () =>
  screen
    .getAllByTestId(/^drag-/, HIDDEN_TOO)
    .map(({ props }) => props.testID.at(-1))
    .join('');
const cells = () =>
  screen
    .UNSAFE_getAllByType(View)
    .filter(({ props }) => props.onLayout && props.pointerEvents && props.onFocusCapture);

function Watchlist({ draggable }) {
  const [data, onReorder] = useState([...'ABCD'].map((ticker) => ({ item: { ticker }, scan: null })));
  const renderRow = (_stock, handle) => handle;
  return createElement(GestureList, { title: 'Watchlist', query: { data }, draggable, renderRow, onReorder });
}

async function layOut() {
  jest.spyOn(View.prototype, 'measureLayout').mockImplementation(function (_container, report) {
    report(0, cells().findIndex(({ instance }) => instance === this) * ROW, 358, ROW);
  });
  render(createElement(Watchlist));
  const layout = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } } };
  const main = screen.UNSAFE_getAllByProps({ role: 'main' }).at(-1);
  fireEvent(main, 'contentSizeChange', 390, 700);
  for (const view of [screen.UNSAFE_getAllByType(GestureDetector)[0].children[0].children[0], ...cells()])
    fireEvent(view, 'layout', layout);
  await frames();
}

/** One finger, as the gesture library reports it. Gives whether the list's pan took the touch from the scroller. */
async function touch(ticker, distance, { isHeld = true, end = 'onTouchesUp' } = {}) {
  const { handlers, config } = screen.UNSAFE_getAllByType(GestureDetector)[0].props.gesture;
  const pan = { activate: jest.fn() };
  const at = (absoluteY) => {
    const touches = [{ id: 0, absoluteX: 340, absoluteY }];
    return { numberOfTouches: 1, state: State.BEGAN, changedTouches: touches, allTouches: touches };
  };
  handlers.onTouchesDown(at(300), pan);
  if (isHeld) fireEvent(screen.getByTestId(`drag-${ticker}`, HIDDEN_TOO), 'longPress');
  await frames();
  handlers.onTouchesMove(at(300 + distance), pan);
  handlers[end](at(300 + distance), pan);
  await frames();
  return !config.manualActivation || pan.activate.mock.calls.length > 0;
}

test('a held row lands where it is dropped, also when it gets there in one move', async () => {
  await layOut();
  expect(await touch('A', 3 * ROW)).toBe(true);
  expect(order()).toBe('BCDA');
  await touch('D', -2 * ROW);
  expect(order()).toBe('DBCA');
});

test('a finger that does not rest on the handle is left to the scroller', async () => {
  await layOut();
  expect(await touch('A', 2 * ROW, { isHeld: false })).toBe(false);
  expect(order()).toBe('ABCD');
});

test('dragging still works after a drag that went nowhere, and one that the system cut off', async () => {
  await layOut();
  await touch('B', 10);
  await touch('C', 0, { end: 'onFinalize' });
  await touch('A', ROW);
  expect(order()).toBe('BACD');
});

test('a list that is not in the user’s own order has no handles', () => {
  render(createElement(Watchlist, { draggable: false }));
  expect([cells().length, screen.queryAllByTestId(/^drag-/, HIDDEN_TOO).length]).toEqual([4, 0]);
});
