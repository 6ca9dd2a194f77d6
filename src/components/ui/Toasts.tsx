import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { size, space, tintedSurface, type Tone } from '@/constants/theme';

import { announce } from './announce';
import { Button } from './Button';
import { Inline } from './Layout';
import { Text } from './Text';

type ToastAction = { label: string; onPress: () => void };
type Note = { id: number; message: string; tone: Tone; action?: ToastAction };

const BRIEF_MS = 3000;
const LONG_MS = 8000;
const MOST_SHOWN = 3;
// Sliding in would pass over the content and the tabs.
const AT_ONCE = { type: 'timing', duration: 0 } as const;

let notes: Note[] = [];
let lastId = 0;
const timers = new WeakMap<Note, ReturnType<typeof setTimeout>>();

function show(current: Note[]): void {
  for (const note of notes) if (!current.includes(note)) clearTimeout(timers.get(note));
  notes = current;
  if (notes.length === 0) Toast.hide();
  else Toast.show({ type: 'note', props: { notes: notes.slice(-MOST_SHOWN) }, autoHide: false });
}

function end(note: Note): void {
  show(notes.filter((other) => other !== note));
}

/** It replaces a toast that only informs. One with an action stays beside it for its whole time. */
export function showToast(message: string, tone: Tone, action?: ToastAction): void {
  const note = { id: (lastId += 1), message, tone, action };
  timers.set(
    note,
    setTimeout(() => end(note), tone === 'negative' || action ? LONG_MS : BRIEF_MS),
  );
  show([...notes.filter((other) => other.action), note]);
  announce(action ? `${message}. ${action.label} is at the end of the screen.` : message);
}

/** For when the data goes that an Undo would act on. */
export function endToasts(): void {
  show([]);
}

const RoomContext = createContext({
  toastHeight: 0,
  setToastHeight: (_height: number) => {},
  setBarHeight: (_height: number | null) => {},
});

const config: ToastConfig = { note: ({ isVisible, props }) => isVisible && <Notes notes={props.notes} /> };

/** Shows toasts in room of their own under `children`, so that they cover nothing. */
export function ToastFrame({ children }: PropsWithChildren) {
  const { bottom } = useSafeAreaInsets();
  const [toastHeight, setToastHeight] = useState(0);
  const [barHeight, setBarHeight] = useState<number | null>(null);
  useEffect(() => endToasts, []);
  const room = barHeight === null && toastHeight > 0 ? toastHeight + bottom : 0;
  return (
    <RoomContext value={{ toastHeight, setToastHeight, setBarHeight }}>
      <View style={styles.fill}>
        <View style={[styles.fill, { marginBottom: room }]}>{children}</View>
        {/* Not the library's own offset, which stays as it was when the toast was shown. */}
        <View style={[styles.layer, { bottom: barHeight ?? bottom }]}>
          <Toast
            type="note"
            config={config}
            position="bottom"
            bottomOffset={0}
            animationConfig={AT_ONCE}
            // The page's frame does that, on Android too.
            avoidKeyboard={false}
            swipeable={false}
          />
        </View>
      </View>
    </RoomContext>
  );
}

/** Goes around a bar at the bottom of a screen, which then stays in place with toasts above it. */
export function BelowToasts({ children }: PropsWithChildren) {
  const { toastHeight, setBarHeight } = use(RoomContext);
  const [height, setHeight] = useState(0);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    setBarHeight(height);
    return () => setBarHeight(null);
  }, [height, isFocused, setBarHeight]);
  return (
    <View
      style={{ marginTop: isFocused ? toastHeight : 0 }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </View>
  );
}

function Notes({ notes: shown }: { notes: Note[] }) {
  const { setToastHeight } = use(RoomContext);
  useEffect(() => () => setToastHeight(0), [setToastHeight]);
  const act = (note: Note) => {
    end(note);
    note.action?.onPress();
  };
  return (
    <View
      testID="toast"
      style={styles.toast}
      onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
    >
      {shown.map((note) => (
        <Inline key={note.id} style={[styles.note, tintedSurface(note.tone)]}>
          <Text role="alert" variant="strong" style={styles.fill}>
            {note.message}
          </Text>
          {note.action && <Button label={note.action.label} onPress={() => act(note)} />}
        </Inline>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { left: 0, pointerEvents: 'box-none', position: 'absolute', right: 0, top: 0 },
  toast: { gap: space.xs, maxWidth: size.content, padding: space.sm, width: '100%' },
  note: { minHeight: size.touch, paddingHorizontal: space.md, paddingVertical: space.sm },
});
