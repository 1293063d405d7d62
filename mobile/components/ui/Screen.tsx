import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RevealingScroll } from './RevealingScroll';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const WIDTHS = { narrow: 'max-w-md', normal: 'max-w-3xl', full: '' };

interface Props extends ScreenHeaderProps {
  /** False for a screen that holds its own list or panes: the children then fill it, with no padding. */
  scroll?: boolean;
  width?: keyof typeof WIDTHS;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Has a tab's header but no tab bar under it. */
  standalone?: boolean;
  children: ReactNode;
}

export function Screen({
  scroll = true,
  width = 'normal',
  footer,
  standalone,
  children,
  ...header
}: Props): ReactElement {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const column = `w-full self-center ${WIDTHS[width]}`;
  return (
    <View
      className="flex-1 bg-page"
      style={{
        paddingTop: top,
        paddingBottom: header.tab && !standalone ? 0 : bottom,
        paddingLeft: left,
        paddingRight: right,
      }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ScreenHeader {...header} />
        {scroll ? (
          <RevealingScroll keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
            <View className={`grow gap-4 px-4 pb-8 pt-2 ${column}`}>{children}</View>
          </RevealingScroll>
        ) : (
          <View className={`flex-1 ${column}`}>{children}</View>
        )}
        {footer ? <View className={`gap-2 px-4 py-3 ${column}`}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}
