import { type RefObject, useEffect, useRef, useState } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';

interface EntryInView {
  scroller: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  content: RefObject<View | null>;
  entry: RefObject<View | null>;
}

/** Scrolls a long menu to its current entry, when that is out of sight. */
export function useEntryInView(current?: string): EntryInView {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const entry = useRef<View>(null);
  const offset = useRef(0);
  const [room, setRoom] = useState(0);

  useEffect(() => {
    if (!content.current || room === 0) return;
    entry.current?.measureLayout(content.current, (_x, y, _width, height) => {
      const hidden = y < offset.current || y + height > offset.current + room;
      if (hidden) scroller.current?.scrollTo({ y: Math.max(0, y - room / 2), animated: false });
    });
  }, [current, room]);

  return {
    scroller: {
      ref: scroller,
      onLayout: ({ nativeEvent }) => setRoom(nativeEvent.layout.height),
      onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
      scrollEventThrottle: 100,
    },
    content,
    entry,
  };
}
