import type { Period } from '@flower/domain/dates';
import type { ReactElement } from 'react';
import { formatWon } from '@/utils/format/format';
import { formatPeriod } from '@/utils/format/formatPeriod';
import { Text } from '../ui/Text';
import { Change } from './Change';
import { FigureRow } from './FigureRow';
import { showReceipts } from './showReceipts';

interface Props {
  label: string;
  earlier: Period & { totalAmount: number };
  /** The total that is compared with it. Left out where that would set a few days against a whole month. */
  now?: number;
  wholesalerId?: string;
}

/** The change since an earlier period, with that period's total in small print. */
export function EarlierRow({ label, earlier, now, wholesalerId }: Props): ReactElement {
  const { from, to, totalAmount } = earlier;
  return (
    <FigureRow
      label={label}
      hint={formatPeriod(earlier)}
      value={now === undefined ? formatWon(totalAmount) : <Change large now={now} before={totalAmount} />}
      aside={
        now !== undefined && (
          <Text variant="caption" tabular>
            {formatWon(totalAmount)}
          </Text>
        )
      }
      onPress={() => showReceipts(formatPeriod(earlier), { from, to, wholesalerId })}
    />
  );
}
