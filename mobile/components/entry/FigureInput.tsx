import type { EntryDraft } from '@flower/domain/entryDraft';
import { groupDigits } from '@flower/domain/money';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { EntryInput, type EntryInputProps } from './EntryInput';

interface Props extends EntryInputProps {
  read: (typed: string) => number | undefined;
}

/** A number typed in any shorthand. On leaving, it is written out in full, so she sees how it was read. */
export function FigureInput({ read, ...input }: Props): ReactElement {
  const { field } = useController<EntryDraft>({ name: input.name });
  const typed = String(field.value);

  function writeOut(): void {
    const figure = read(typed);
    if (figure !== undefined && groupDigits(figure) !== typed) field.onChange(groupDigits(figure));
  }

  return (
    <EntryInput
      {...input}
      figure
      value={typed}
      onChangeText={field.onChange}
      onBlur={writeOut}
      className="text-right"
    />
  );
}
