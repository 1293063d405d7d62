import { dateSchema } from '@flower/domain/dates';
import { useState, type ReactElement } from 'react';
import type { DateFieldProps } from './DateField';
import { Field, inputBox } from './Field';

export function DateField({ value, onChange, onUnfinished, min, max, ...field }: DateFieldProps): ReactElement {
  // While a year is being typed, the input passes through dates such as 0002-05-01.
  const [unfinished, setUnfinished] = useState<string>();
  function change(typed: string): void {
    const whole = dateSchema.safeParse(typed).success;
    setUnfinished(whole ? undefined : typed);
    if (whole) onChange(typed);
    else onUnfinished?.(typed);
  }
  return (
    <Field {...field}>
      <input
        type="date"
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={unfinished ?? value}
        min={min}
        max={max ?? '2099-12-31'}
        onChange={(event) => change(event.target.value)}
        onBlur={() => setUnfinished(undefined)}
        className={`${inputBox(field.error)} w-full font-regular text-base text-ink`}
      />
    </Field>
  );
}
