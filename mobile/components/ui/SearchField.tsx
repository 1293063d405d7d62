import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

/** A search box, whose text the keyboard leaves as it was typed. */
export function SearchField(props: TextFieldProps): ReactElement {
  return (
    <TextField hideLabel maxLength={100} autoCorrect={false} autoCapitalize="none" returnKeyType="search" {...props} />
  );
}
