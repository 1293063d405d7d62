import { createContext, useCallback, useContext, useRef, type ReactElement, type RefObject } from 'react';
import { ScrollView, View, type ScrollViewProps, type ViewProps } from 'react-native';

const MARGIN = 8;

type Part = RefObject<View | null>;
const RevealContext = createContext((_part: Part, _stays?: boolean): void => undefined);

/** A scrolling pane that keeps each `Revealed` inside it above its lower edge. */
export function RevealingScroll(props: ScrollViewProps): ReactElement {
  const frame = useRef<View>(null);
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);
  const staying = useRef<Part>(undefined);
  const reveal = useCallback((part: Part, stays = false) => {
    if (stays) staying.current = part;
    frame.current?.measureInWindow((_x, frameTop, _width, frameHeight) =>
      part.current?.measureInWindow((_partX, top, _partWidth, height) => {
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
          onScroll={({ nativeEvent: { contentOffset } }) => {
            if (contentOffset.y < offset.current) staying.current = undefined;
            offset.current = contentOffset.y;
          }}
          onContentSizeChange={() => staying.current && reveal(staying.current)}
          {...props}
        />
      </RevealContext>
    </View>
  );
}

/** Scrolls into view when it appears or grows. One that `stays` does so as the page grows too, until she scrolls back. */
export function Revealed({ stays, ...props }: ViewProps & { stays?: boolean }): ReactElement {
  const part = useRef<View>(null);
  const reveal = useContext(RevealContext);
  return <View ref={part} onLayout={() => reveal(part, stays)} {...props} />;
}
