import { monthOf } from '@flower/domain/dates';
import { groupDigits } from '@flower/domain/money';
import type { PriceReport, WholesalerPrice } from '@flower/domain/prices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, G, Polyline } from 'react-native-svg';
import { usePalette } from '@/hooks/ui/usePalette';
import { axisFor } from '@/utils/reports/chartScale';
import { formatDate, formatMonth, formatWon } from '@/utils/format/format';
import { formatBriefDay, formatBriefMonth } from '@/utils/format/formatPeriod';
import { wholesalerLabel } from '../wholesalers/wholesalerLabel';
import { ChartFrame, type Plot } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { Legend } from './Legend';
import { useSeriesColors } from './useSeriesColors';

const INSET = 8;
const FINEST_STEP_WON = 100;

/** Each wholesaler's price over time. */
export function PriceLines({
  wholesalers,
  step,
}: {
  wholesalers: WholesalerPrice[];
  step: PriceReport['trendStep'];
}): ReactElement {
  const { t } = useTranslation('prices');
  const { card } = usePalette();
  const colorAt = useSeriesColors();
  const points = wholesalers.flatMap((wholesaler) => wholesaler.trend);
  const dates = [...new Set(points.map((point) => point.date))].sort();
  const [first, last] = [dates[0]!, dates.at(-1)!];
  const axis = axisFor(
    points.map((point) => point.unitPrice),
    FINEST_STEP_WON,
  );
  const short = step === 'month' ? formatBriefMonth : formatBriefDay;
  const long = (date: string): string => (step === 'month' ? formatMonth(monthOf(date)) : formatDate(date));
  const spoken = wholesalers.map(
    ({ trend, ...seller }) =>
      `${wholesalerLabel(seller)}: ${trend.map((at) => `${long(at.date)} ${formatWon(at.unitPrice)}`).join(', ')}`,
  );

  function draw({ left, width, bottom, y }: Plot): ReactElement {
    const since = (date: string): number => Date.parse(date) - Date.parse(first);
    const along = (date: string): number => (first === last ? 0.5 : since(date) / since(last));
    const x = (date: string): number => left + INSET + along(date) * (width - 2 * INSET);
    const middle = dates.find((date) => along(date) > 0.42 && along(date) < 0.66);
    return (
      <>
        {middle && <ChartLabel x={x(middle)} y={bottom + 15} text={short(middle)} />}
        {first !== last && (
          <>
            <ChartLabel x={left} y={bottom + 15} anchor="start" text={short(first)} />
            <ChartLabel x={left + width} y={bottom + 15} anchor="end" text={short(last)} />
          </>
        )}
        {wholesalers.map(({ wholesalerId, trend }, index) => (
          <G key={wholesalerId} stroke={colorAt(index)} strokeWidth={2.25} strokeLinejoin="round">
            <Polyline fill="none" points={trend.map((at) => `${x(at.date)},${y(at.unitPrice)}`).join(' ')} />
            {trend.map((at) => (
              <Circle key={at.date} cx={x(at.date)} cy={y(at.unitPrice)} r={2.75} fill={card} />
            ))}
          </G>
        ))}
      </>
    );
  }

  return (
    <View className="gap-2">
      <View accessible role="img" aria-label={[t('trend'), ...spoken].join('. ')} className="-mt-4">
        <ChartFrame axis={axis} formatTick={groupDigits}>
          {draw}
        </ChartFrame>
      </View>
      <Legend
        entries={wholesalers.map((seller, index) => ({ label: wholesalerLabel(seller), color: colorAt(index) }))}
      />
    </View>
  );
}
