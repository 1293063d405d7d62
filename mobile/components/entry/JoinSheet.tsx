import { isCounted, type Receipt, type ReceiptDetail } from '@flower/domain/receipts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useJoin } from '@/hooks/entry/useSheets';
import { formatWon } from '@/utils/format/format';
import { NeighbourPicker } from './NeighbourPicker';
import { RegroupSheet } from './RegroupSheet';

interface Props {
  receipt: Receipt;
  unsaved: boolean;
  /** `keepTyping` is false where what she typed was for a part of what is now one paper. */
  onJoined: (joined: ReceiptDetail, keepTyping: boolean) => void;
  onClose: () => void;
}

type Joined = Pick<Receipt, 'id' | 'status' | 'totalAmount'> & Partial<Receipt>;

/** The one that is entered stays, or else the one that was sent first. */
function keptFirst(open: Receipt, other: Joined): [Joined, Joined] {
  const otherStays =
    isCounted(open) === isCounted(other) ? (other.createdAt ?? open.createdAt) < open.createdAt : isCounted(other);
  return otherStays ? [other, open] : [open, other];
}

/** Joins two receipts that are one paper. For one half of a split, that undoes the split. */
export function JoinSheet({ receipt, unsaved, onJoined, onClose }: Props): ReactElement {
  const { t } = useTranslation('entry');
  const [chosen, setChosen] = useState<Receipt>();
  const join = useJoin();
  const { otherHalf } = receipt;
  const other = otherHalf ?? chosen;
  const pair = other && keptFirst(receipt, other);
  const [kept = receipt, gone] = pair ?? [];
  const keepTyping = !otherHalf && (kept === receipt || !isCounted(kept));
  const losses = [
    gone && isCounted(gone) && t('join.entryGoes', { amount: formatWon(gone.totalAmount) }),
    unsaved && !keepTyping && t('join.typingGoes'),
  ];
  return (
    <RegroupSheet
      title={t(otherHalf ? 'join.unsplit' : 'join.title')}
      keys={t(otherHalf ? 'join.unsplitKeys' : 'join.keys')}
      confirmLabel={t('keys.join')}
      write={join}
      onConfirm={pair && (() => join.mutate(pair, { onSuccess: (joined) => onJoined(joined, keepTyping) }))}
      onClose={onClose}
    >
      <Text>{t(otherHalf ? 'join.unsplitAbout' : 'join.about')}</Text>
      <Notice tone="warning" message={losses.filter(Boolean).join(' ')} />
      {!otherHalf && <NeighbourPicker receipt={receipt} label={t('join.other')} value={chosen} onChange={setChosen} />}
    </RegroupSheet>
  );
}
