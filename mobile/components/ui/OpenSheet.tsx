import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBrowserBack } from '@/hooks/ui/useBrowserBack';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { CloseSheet, useSheetStack } from '@/hooks/ui/useSheetStack';
import { IconButton } from './IconButton';
import { SheetShown } from './sheetShown';
import { Tappable } from './Tappable';
import { TapShield } from './TapShield';
import { Text } from './Text';
import { ThemeScope } from './ThemeScope';
import { ToastBanner } from './ToastBanner';

export interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** False for a sheet that holds its own list: it then stands tall, and the children fill it with no padding. */
  scroll?: boolean;
  /** False keeps a stray tap outside from closing it, as suits a form with typed text. */
  closeOnBackdrop?: boolean;
  /** Its action is running, so she cannot close it. */
  busy?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

const PANEL = { width: '100%', maxWidth: 560, maxHeight: '92%', alignSelf: 'center' } as const;

/** Tells the sheet below, if there is one, that another lies on it. */
const CoverBelow = createContext<((covered: boolean) => void) | undefined>(undefined);

export function OpenSheet({
  title,
  onClose,
  scroll = true,
  closeOnBackdrop = true,
  busy = false,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const wide = useIsWide();
  const { onTop, closeInTurn } = useSheetStack(onClose);
  const dismiss = (): void => void (busy || onClose());
  useBrowserBack(dismiss);
  const [shown, setShown] = useState(false);
  const [covered, setCovered] = useState(false);
  const coverBelow = useContext(CoverBelow);
  useEffect(() => {
    coverBelow?.(shown);
    return () => coverBelow?.(false);
  }, [coverBelow, shown]);
  const drop = useSharedValue(wide ? 24 : 240);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  useEffect(() => drop.set(withTiming(0, { duration: 180 })), [drop]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={covered}
      onRequestClose={dismiss}
      onShow={() => setShown(true)}
    >
      <ThemeScope>
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1, paddingTop: top, justifyContent: wide ? 'center' : 'flex-end' }}
        >
          <Animated.View style={[PANEL, { zIndex: 1 }, !scroll && { height: '85%' }, slide]}>
            <View
              className={`shrink grow bg-page ${wide ? 'rounded-3xl' : 'rounded-t-3xl'}`}
              style={{ paddingBottom: bottom }}
            >
              <View className="flex-row items-center py-2 pl-5 pr-2">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label={t('close')} disabled={busy} onPress={onClose} />
              </View>
              <SheetShown value={shown}>
                <CoverBelow value={setCovered}>
                  <CloseSheet value={closeInTurn}>
                    {scroll ? (
                      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-5 pb-5 pt-1">
                        {children}
                      </ScrollView>
                    ) : (
                      <View className="flex-1">{children}</View>
                    )}
                    {footer ? <View className="gap-2 px-5 pb-5 pt-2">{footer}</View> : null}
                  </CloseSheet>
                </CoverBelow>
              </SheetShown>
            </View>
          </Animated.View>
          <Tappable
            aria-hidden
            tabIndex={-1}
            onPress={() => closeOnBackdrop && dismiss()}
            className="absolute inset-0 bg-black/50"
          />
        </KeyboardAvoidingView>
        {onTop && <ToastBanner />}
        <TapShield />
      </ThemeScope>
    </Modal>
  );
}
