import type { Completion } from '@flower/domain/completion';
import { useContext, useId, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FieldFocusContext } from '@/utils/entry/fieldFocus';
import { EntryInput, type EntryInputProps } from './EntryInput';
import { OfferList } from './OfferList';

interface Props<Option> extends Omit<EntryInputProps, 'onEnter' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  complete: (text: string) => Completion<Option>;
  describe: (option: Option) => string;
  onChoose: (option: Option) => void;
  /** Only an offer will do, not free text. */
  mustChoose?: boolean;
  /** There may be offers for it before she types. */
  openOnFocus?: boolean;
  /** She has begun to type in it, or has finished. */
  onOpenChange?: (open: boolean) => void;
  /** After Enter or a tap on an offer. */
  onDone: () => void;
}

const NONE = -1;
const CLOSED = { offers: [], confident: false };

/** An input with offers below it: arrows choose, Enter or Tab takes, Escape keeps what was typed. */
export function CompletingInput<Option>({
  complete,
  describe,
  onChoose,
  mustChoose,
  openOnFocus,
  onOpenChange,
  onDone,
  onChangeText,
  keys,
  ...input
}: Props<Option>): ReactElement {
  const listId = useId();
  const [open, setOpen] = useState(false);
  const [moved, setMoved] = useState<number>();
  const { offers, confident }: Completion<Option> = open ? complete(input.value) : CLOSED;
  const active = moved ?? (confident ? 0 : NONE);

  // Enter moves the focus, and the blur that follows must not choose a second time.
  const undecided = useRef(false);

  function offer(): void {
    undecided.current = true;
    setOpen(true);
    onOpenChange?.(true);
    setMoved(undefined);
  }

  function take(option: Option | undefined): void {
    if (!undecided.current) return;
    undecided.current = false;
    setOpen(false);
    onOpenChange?.(false);
    if (option !== undefined) onChoose(option);
  }

  function finish(option: Option | undefined): void {
    if (option === undefined && mustChoose && offers.length > 0) return;
    take(option);
    onDone();
  }

  const focus = useContext(FieldFocusContext);
  useLayoutEffect(() => (open ? focus.onSettle(() => take(offers[active])) : undefined));

  const listKeys = {
    ArrowDown: () => setMoved(Math.min(active + 1, offers.length - 1)),
    ArrowUp: () => setMoved(Math.max(active - 1, NONE)),
    Escape: () => take(undefined),
  };

  return (
    <View className="z-10">
      <EntryInput
        {...input}
        role="combobox"
        aria-expanded={offers.length > 0}
        aria-controls={offers.length > 0 ? listId : undefined}
        aria-activedescendant={offers[active] === undefined ? undefined : `${listId}-${active}`}
        keys={offers.length > 0 ? { ...keys, ...listKeys } : keys}
        onEnter={() => finish(offers[active])}
        onFocus={openOnFocus ? offer : undefined}
        onBlur={() => take(offers[active])}
        onChangeText={(text) => {
          if (text === input.value) return;
          offer();
          onChangeText(text);
        }}
      />
      {offers.length > 0 && (
        <OfferList
          id={listId}
          label={input.label}
          offers={offers.map(describe)}
          active={active}
          onPress={(index) => finish(offers[index])}
        />
      )}
    </View>
  );
}
