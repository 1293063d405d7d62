import type { EntryDraft } from '@flower/domain/entryDraft';
import { groupDigits } from '@flower/domain/money';
import { readUnit } from '@flower/domain/typed';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { EntryInput, type EntryInputProps } from './EntryInput';

interface Props extends EntryInputProps {
  read: (typed: string) => number | undefined;
  /** A unit may follow the number, so it needs the whole keyboard. */
  withUnit?: boolean;
}

/** A number typed in any shorthand. On leaving, it is written out in full, so she sees how it was read. */
export function FigureInput({ read, withUnit, ...input }: Props): ReactElement {
  const { field } = useController<EntryDraft>({ name: input.name });
  const typed = String(field.value);

  function writeOut(): void {
    const figure = read(typed);
    const written = figure === undefined ? typed : groupDigits(figure) + (withUnit ? (readUnit(typed) ?? '') : '');
    if (written !== typed) field.onChange(written);
  }

  return (
    <EntryInput
      {...input}
      figure={!withUnit}
      value={typed}
      onChangeText={field.onChange}
      onBlur={writeOut}
      className="!pl-1 text-right"
    />
  );
}
