import type { Column } from '@flower/domain/entryDraft';
import { firstOddLine, type OddLine } from '@flower/domain/oddLines';
import type { TFunction } from 'i18next';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FieldFocus } from '@/utils/entry/fieldFocus';
import type { Question } from '@/utils/entry/question';
import { SHORTCUTS } from '@/utils/entry/shortcuts';
import { formatWon } from '@/utils/format/format';
import { confirm, type DraftForm } from './draftForm';
import { knownUsuals } from './useUsualItem';

const TO_MEND: Record<OddLine['kind'], Column> = {
  initials: 'itemName',
  sign: 'amount',
  product: 'amount',
  price: 'quantity',
};

const goTo = (focus: FieldFocus, { index, kind }: OddLine): void => focus.moveTo(`lines.${index}.${TO_MEND[kind]}`);

function describe(odd: OddLine, t: TFunction<'entry'>): string {
  const line = { number: odd.index + 1, item: odd.itemName };
  if (odd.kind === 'initials') return t('odd.initials', line);
  if (odd.kind === 'price') {
    const prices = { price: formatWon(odd.price), usual: formatWon(odd.usualPrice) };
    return t('odd.price', { ...line, ...prices, per: odd.unit ? `/${odd.unit}` : '' });
  }
  const figures = { ...line, quantity: odd.quantity, amount: formatWon(odd.amount) };
  if (odd.kind === 'sign') return t('odd.sign', figures);
  return t('odd.product', { ...figures, unitPrice: formatWon(odd.unitPrice), product: formatWon(odd.product) });
}

export interface OddLineCheck {
  question: Question | undefined;
  /** Puts the first odd line to her, and returns whether there was one. */
  raise: () => boolean;
}

/** A line is questioned only when she saves, since every line is odd while it is half typed. */
export function useOddLine(form: DraftForm, focus: FieldFocus, shopId: string, onConfirmed: () => void): OddLineCheck {
  const { t } = useTranslation('entry');
  const [raised, setRaised] = useState<OddLine>();
  const find = (): OddLine | undefined => firstOddLine(form.getValues(), knownUsuals(shopId));
  // Once a line has been questioned, each key may be the one that mends it.
  useWatch({ control: form.control, disabled: !raised });
  const odd = raised && find();
  // Only once the question has taken its room can the line be scrolled clear of it.
  useEffect(() => raised && goTo(focus, raised), [focus, raised]);

  function raise(): boolean {
    const found = find();
    setRaised(found);
    return found !== undefined;
  }

  function keep({ key }: OddLine): void {
    confirm(form, key);
    onConfirmed();
  }

  if (!odd || odd.key !== raised.key) return { raise, question: undefined };
  const answers = [
    { label: t('odd.mend'), give: () => goTo(focus, odd) },
    { label: t('odd.confirm'), keys: SHORTCUTS.keep, give: () => keep(odd) },
  ];
  return { raise, question: { message: describe(odd, t), answers, blocking: true } };
}
