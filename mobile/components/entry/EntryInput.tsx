import { useContext, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { inputBox } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useKeys, type KeyBindings } from '@/hooks/ui/useKeys';
import { usePalette } from '@/hooks/ui/usePalette';
import { FieldFocusContext, type FieldName } from '@/utils/entry/fieldFocus';

export interface EntryInputProps extends TextInputProps {
  name: FieldName;
  label: string;
  error: string | undefined;
  onEnter: () => void;
  /** Further keys that act while it has the focus. */
  keys?: KeyBindings;
  /** An amount or date, whose keypad needs `-`, `,` and `.` too. */
  figure?: boolean;
  /** Shown after the text, and no part of it. */
  suffix?: string;
}

const FIGURE_KEYPAD = Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

/** A bare input of the entry form, which Enter leaves for the next. */
export function EntryInput({
  name,
  label,
  error,
  onEnter,
  keys,
  figure,
  suffix,
  className = '',
  ...rest
}: EntryInputProps): ReactElement {
  const input = useRef<TextInput>(null);
  const focus = useContext(FieldFocusContext);
  const { ink } = usePalette();
  const [suffixWidth, setSuffixWidth] = useState<number>();
  useLayoutEffect(() => focus.register(name, input.current), [focus, name]);
  useKeys({ Enter: onEnter, ...keys }, () => input.current?.isFocused() ?? false);
  return (
    <View className="justify-center">
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        autoComplete="off"
        autoCorrect={false}
        autoCapitalize="none"
        keyboardType={figure ? FIGURE_KEYPAD : 'default'}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={onEnter}
        // In a browser this selects a tick late, over the first letter typed.
        selectTextOnFocus={Platform.OS !== 'web'}
        placeholderTextColor={`${ink}CC`}
        className={`${inputBox(error)} w-full py-2 font-regular text-[16px] text-ink ${className}`}
        style={suffix ? { paddingRight: suffixWidth } : undefined}
        {...rest}
      />
      {suffix ? (
        <Text
          variant="caption"
          className="pointer-events-none absolute right-0 pl-0.5 pr-3"
          onLayout={({ nativeEvent }) => setSuffixWidth(nativeEvent.layout.width)}
        >
          {suffix}
        </Text>
      ) : null}
    </View>
  );
}
