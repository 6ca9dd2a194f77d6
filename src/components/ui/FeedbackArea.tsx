import { useFocusEffect } from 'expo-router';
import {
  createContext,
  use,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type RefObject,
} from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { scrollToNearest, type Scroller } from './scrollToNearest';

/** A `ScrollView` or any list built on one. */
type ScrollerRef = RefObject<{ getScrollResponder: () => unknown } | null>;

function createArea(scroller: ScrollerRef) {
  let lastMove: 'opened' | 'acted' | 'scrolled' = 'opened';
  const waiting: RefObject<View | null>[] = [];

  const show = (views: RefObject<View | null>[]) => {
    const scrollView = scroller.current?.getScrollResponder() as Scroller | undefined;
    if (scrollView)
      void scrollToNearest(
        scrollView,
        views.flatMap((view) => view.current ?? []),
      );
  };
  const showWaiting = () => show(waiting.splice(0));

  return {
    show,
    noteOpening: () => void (lastMove = 'opened'),
    noteAction: () => void (lastMove = 'acted'),
    noteScroll: () => void (lastMove = lastMove === 'opened' ? 'opened' : 'scrolled'),
    /** Only an answer to the user's action moves the page, and once they have scrolled away only a failure. */
    reveal(view: RefObject<View | null>, isFailure: boolean) {
      if (lastMove === 'opened' || (lastMove === 'scrolled' && !isFailure)) return;
      if (waiting.push(view) === 1) requestAnimationFrame(showWaiting);
    },
  };
}

const AreaContext = createContext<ReturnType<typeof createArea> | null>(null);

/** Goes around a page's scroller, and brings the page's feedback into view. */
export function FeedbackArea({ scroller, children }: PropsWithChildren<{ scroller: ScrollerRef }>) {
  const [area] = useState(() => createArea(scroller));
  const [whileFocused] = useState(() => () => area.noteOpening);
  useFocusEffect(whileFocused);
  return (
    <AreaContext value={area}>
      <View style={styles.fill} onTouchMove={area.noteScroll} {...{ onWheel: area.noteScroll }}>
        {children}
      </View>
    </AreaContext>
  );
}

/** For controls: call it when the user asks for something, so that the answer is shown. */
export function useNoteAction(): (() => void) | undefined {
  return use(AreaContext)?.noteAction;
}

/** The ref of a view that comes into sight for each new `cue` but null. */
export function useReveal(cue: unknown, isFailure = false) {
  const area = use(AreaContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (cue !== null) area?.reveal(view, isFailure);
  }, [area, cue, isFailure]);
  return view;
}

/** The ref of a view that the keyboard must not cover while `isTyping`. iOS sees to that only for one-line fields. */
export function useAboveKeyboard(isTyping: boolean) {
  const area = use(AreaContext);
  const view = useRef<View>(null);
  useEffect(() => {
    if (!isTyping) return;
    const show = () => area?.show([view]);
    if (Keyboard.isVisible()) show();
    const subscription = Keyboard.addListener('keyboardDidShow', show);
    return () => subscription.remove();
  }, [area, isTyping]);
  return view;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
