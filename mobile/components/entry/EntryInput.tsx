import { standingAt, type FieldName } from '@flower/domain/checking';
import type { EntryDraft } from '@flower/domain/entryDraft';
import { useContext, useId, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { inputBox } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useKeys, type KeyBindings } from '@/hooks/ui/useKeys';
import { usePalette } from '@/hooks/ui/usePalette';
import { FieldFocusContext } from '@/utils/entry/fieldFocus';
import { SuggestionMark } from './SuggestionMark';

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
const LOOKS = {
  typed: 'text-ink',
  suggested: 'border-dashed text-link',
  doubtful: 'border-dashed !bg-glow/25 text-link',
};

/** A bare input of the entry form, which Enter leaves for the next. */
export function EntryInput({
  name,
  label,
  error,
  onEnter,
  keys,
  figure,
  suffix,
  onFocus,
  className = '',
  ...rest
}: EntryInputProps): ReactElement {
  const input = useRef<TextInput>(null);
  const focus = useContext(FieldFocusContext);
  const { ink } = usePalette();
  const markId = useId();
  const { control } = useFormContext<EntryDraft>();
  const standing = useWatch({ control, compute: (draft: EntryDraft) => standingAt(draft, name) ?? 'typed' });
  const [suffixWidth, setSuffixWidth] = useState<number>();
  useLayoutEffect(() => focus.register(name, input.current), [focus, name]);
  useKeys({ Enter: onEnter, ...keys }, () => input.current?.isFocused() ?? false);
  return (
    <View className="justify-center">
      <TextInput
        ref={input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={standing === 'typed' ? undefined : markId}
        onFocus={(event) => {
          focus.arrivedAt(name);
          onFocus?.(event);
        }}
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
        className={`${inputBox(error)} w-full py-2 font-regular text-[16px] ${LOOKS[standing]} ${className}`}
        style={suffix ? { paddingRight: suffixWidth } : undefined}
        {...rest}
      />
      {standing !== 'typed' && <SuggestionMark id={markId} standing={standing} />}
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
