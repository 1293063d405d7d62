import { createContext, useCallback, useContext, useRef, type ReactElement } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';

const MARGIN = 8;
const RevealContext = createContext((_part: View | null): void => undefined);

/** A scrolling pane that keeps each `Revealed` inside it above its lower edge. */
export function RevealingScroll(props: ScrollViewProps): ReactElement {
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const reveal = useCallback((part: View | null) => {
    frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      part?.measureInWindow((_partX, top, _partWidth, height) => {
        const hidden = top + height + MARGIN - (frameTop + frameHeight);
        if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden, animated: false });
      }),
    );
  }, []);
  return (
    <View ref={frame} collapsable={false} className="flex-1">
      <RevealContext value={reveal}>
        <ScrollView
          ref={scroll}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
          {...props}
        />
      </RevealContext>
    </View>
  );
}

/** Scrolls into view when it appears or grows. */
export function Revealed(props: ViewProps): ReactElement {
  const part = useRef<View>(null);
  const reveal = useContext(RevealContext);
  return <View ref={part} onLayout={() => reveal(part.current)} {...props} />;
}
