import type { ReactElement } from 'react';
import { ScrollView, type Role } from 'react-native';
import { Revealed } from '@/components/ui/RevealingScroll';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { SOFT_SHADOW } from '@/utils/ui/palette';
import { Tappable } from '@/components/ui/Tappable';

interface Props {
  /** Each offer's id is this, a hyphen and its index. */
  id: string;
  label: string;
  offers: string[];
  active: number;
  onPress: (index: number) => void;
}

/** A click would otherwise blur the input, and close the list before it lands. */
const KEEP_FOCUS = { onMouseDown: (event: { preventDefault(): void }) => event.preventDefault() };

/** Drops down in a wide window. On a phone it is one row, which fits between the input and the keyboard. */
export function OfferList({ id, label, offers, active, onPress }: Props): ReactElement {
  const wide = useIsWide();
  return (
    <Revealed
      {...KEEP_FOCUS}
      className={`overflow-hidden rounded-xl border border-brand bg-card ${wide ? 'absolute inset-x-0 top-full' : 'mt-1'}`}
      style={SOFT_SHADOW}
    >
      <ScrollView
        id={id}
        role={'listbox' as Role}
        aria-label={label}
        horizontal={!wide}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        {offers.map((offer, index) => (
          <Tappable
            key={index}
            id={`${id}-${index}`}
            role="option"
            tabIndex={-1}
            aria-selected={index === active}
            onPress={() => onPress(index)}
            className={`min-h-12 min-w-12 justify-center px-3 active:opacity-70 ${index === active ? 'bg-brand' : ''}`}
          >
            <Text numberOfLines={1} bold={index === active} tone={index === active ? 'onBrand' : 'ink'}>
              {offer}
            </Text>
          </Tappable>
        ))}
      </ScrollView>
    </Revealed>
  );
}
