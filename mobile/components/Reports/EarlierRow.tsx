import type { Period } from '@flower/domain/dates';
import type { ReactElement } from 'react';
import { formatWon } from '@/utils/format';
import { formatPeriod } from '@/utils/formatPeriod';
import { Change } from './Change';
import { FigureRow } from './FigureRow';
import { showReceipts } from './showReceipts';

interface Props {
  label: string;
  earlier: Period & { totalAmount: number };
  /** The total that is compared with it. */
  now: number;
  wholesalerId?: string;
}

/** An earlier period's total, and the change since. */
export function EarlierRow({ label, earlier, now, wholesalerId }: Props): ReactElement {
  const { from, to, totalAmount } = earlier;
  return (
    <FigureRow
      label={label}
      hint={formatPeriod(earlier)}
      value={formatWon(totalAmount)}
      aside={<Change now={now} before={totalAmount} />}
      onPress={() => showReceipts(formatPeriod(earlier), { from, to, wholesalerId })}
    />
  );
}
