import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useIsWide } from '@/hooks/ui/useIsWide';

interface Props {
  first: ReactNode;
  second: ReactNode;
  /** In a wide window, the first pane's width. Left out, the two share it equally. */
  firstWidth?: number;
  /** What a narrow window shows: one pane, or both with the first on top. */
  narrow?: 'stacked' | 'first' | 'second';
}

export function TwoPanes({ first, second, firstWidth, narrow = 'stacked' }: Props): ReactElement {
  const wide = useIsWide();
  const stacked = !wide && narrow === 'stacked';
  // The first pane stays laid out behind the second, so that going back finds its list where she left it.
  const behind = !wide && narrow === 'second';
  useEffect(() => {
    if (behind) Keyboard.dismiss();
  }, [behind]);
  return (
    <View className={`flex-1 ${wide ? 'flex-row' : ''}`}>
      <View
        aria-hidden={behind}
        className={behind ? 'pointer-events-none invisible absolute inset-0 opacity-0' : ''}
        style={wide && firstWidth ? { width: firstWidth } : { flex: stacked ? 0.6 : 1 }}
      >
        {first}
      </View>
      {(wide || narrow !== 'first') && <View className="flex-1">{second}</View>}
    </View>
  );
}
