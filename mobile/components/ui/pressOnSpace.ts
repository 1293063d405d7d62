/** Props for a checkbox. react-native-web presses on Space only for buttons. */
export function pressOnSpace(press: () => void, disabled?: boolean | null): object {
  return {
    onKeyDownCapture(event: { nativeEvent: { key: string }; preventDefault(): void }) {
      if (event.nativeEvent.key !== ' ' || disabled) return;
      event.preventDefault();
      press();
    },
  };
}
