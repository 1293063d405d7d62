import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { ChoiceProps } from './choices';
import { Text } from './Text';

export function Segmented<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactElement {
  // In large text, a phone has no room for four words in a row.
  const crowded = options.length > 3;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row overflow-hidden rounded-xl border border-brand bg-page ${crowded ? 'flex-wrap' : ''}`}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`min-h-12 shrink grow items-center justify-center px-2 py-1 active:opacity-70 ${chosen ? 'bg-brand' : ''}`}
          >
            <Text bold={chosen} tone={chosen ? 'onBrand' : 'ink'} className="text-center">
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
