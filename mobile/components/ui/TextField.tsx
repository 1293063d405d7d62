import { useContext, useEffect, useImperativeHandle, useRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '@/hooks/ui/usePalette';
import { Field, inputBox, type FieldProps } from './Field';
import { SheetShown } from './sheetShown';

export interface TextFieldProps extends FieldProps, TextInputProps {
  inputClassName?: string;
  /** An icon button inside the box, at its right. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  className,
  inputClassName = '',
  trailing,
  autoFocus,
  ref,
  ...input
}: TextFieldProps): ReactElement {
  const { ink } = usePalette();
  const own = useRef<TextInput>(null);
  useImperativeHandle(ref, () => own.current!, []);
  // Focus that is taken before a sheet is up is lost to the sheet below, and is not handed back on closing.
  const mayFocus = useContext(SheetShown) ?? true;
  useEffect(() => {
    if (autoFocus && mayFocus) own.current?.focus();
  }, [autoFocus, mayFocus]);
  return (
    <Field {...{ label, hideLabel, hint, error, className }}>
      <View className="justify-center">
        <TextInput
          ref={own}
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={`${ink}CC`}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`${inputBox(error)} w-full py-2.5 font-regular text-[16px] text-ink ${trailing ? 'pr-12' : ''} ${inputClassName}`}
          {...input}
        />
        {trailing ? <View className="absolute right-0">{trailing}</View> : null}
      </View>
    </Field>
  );
}
