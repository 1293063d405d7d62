import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  className?: string;
}

/** The classes of the box that an input sits in. */
export function inputBox(error: string | undefined): string {
  return `min-h-12 rounded-xl border bg-page px-3 ${error ? 'border-bad' : 'border-ink/60'}`;
}

/** A label above an input, and its error or hint below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className={`gap-1 ${className}`}>
      {!hideLabel && (
        <Text variant="caption" bold>
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}
