import type { MonthTotal } from '@flower/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { G, Path, Rect } from 'react-native-svg';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { usePalette } from '@/hooks/ui/usePalette';
import { axisFor, CHART_UNITS, inUnits } from '@/utils/reports/chartScale';
import { formatMonth, formatShortMonth, formatWon } from '@/utils/format/format';
import { Text } from '../ui/Text';
import { ChartFrame, type Plot } from './ChartFrame';
import { ChartLabel, labelWidth } from './ChartLabel';
import { Legend } from './Legend';
import { useSeriesColors } from './useSeriesColors';

/** A month that dwarfs the rest must not make them vanish. */
const LEAST_BAR_HEIGHT = 2;
const WIDTH_FOR_MONTH_NAMES = 30;

/** A bar from the zero line, rounded at its far end. */
function barPath(plot: Plot, x: number, width: number, amount: number): string {
  const up = Math.sign(amount);
  const height = Math.max(Math.abs(plot.y(amount) - plot.y(0)), LEAST_BAR_HEIGHT);
  const radius = Math.min(width / 2, height, 4);
  const side = up * (height - radius);
  const end = `q0 ${-up * radius} ${radius} ${-up * radius}h${width - 2 * radius}q${radius} 0 ${radius} ${up * radius}`;
  return `M${x} ${plot.y(0)}v${-side}${end}v${side}z`;
}

interface Props {
  /** Twenty-four months, oldest first: the later twelve are drawn, each beside the same month a year earlier. */
  months: MonthTotal[];
  selected?: string;
  onPress: (yearMonth: string) => void;
}

export function MonthBars({ months, selected, onPress }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const palette = usePalette();
  const earlierColor = useSeriesColors()(-1);
  const language = useLanguage();
  const unit = CHART_UNITS[language];
  const pairs = months.slice(12).map((month, index) => ({ ...month, earlier: months[index]!.totalAmount }));
  const axis = axisFor([0, ...months.map((month) => month.totalAmount)], unit);

  function monthLabel(yearMonth: string, slot: number): string {
    const name = formatShortMonth(yearMonth);
    if (slot >= WIDTH_FOR_MONTH_NAMES) return name;
    return language === 'ko' ? String(Number(yearMonth.slice(5))) : name.charAt(0);
  }

  function draw(plot: Plot): ReactElement[] {
    const slot = plot.width / pairs.length;
    return pairs.map(({ yearMonth, totalAmount, earlier }, index) => {
      const x = plot.left + slot * index;
      const chosen = yearMonth === selected;
      const figure = inUnits(totalAmount, unit);
      const tagWidth = labelWidth(figure) + 14;
      const tagLeft = Math.min(x + (slot - tagWidth) / 2, plot.left + plot.width - tagWidth);
      return (
        <G key={yearMonth}>
          {chosen && (
            <>
              <Rect x={x} y={10} width={slot} height={plot.bottom + 14} rx={7} fill={palette.glow} fillOpacity={0.28} />
              <Rect x={tagLeft} y={0} width={tagWidth} height={21} rx={10.5} fill={palette.glow} />
              <ChartLabel x={tagLeft + tagWidth / 2} y={10.5} text={figure} tone="onGlow" bold />
            </>
          )}
          {earlier !== 0 && <Path d={barPath(plot, x + slot * 0.12, slot * 0.26, earlier)} fill={earlierColor} />}
          {totalAmount !== 0 && (
            <Path d={barPath(plot, x + slot * 0.42, slot * 0.46, totalAmount)} fill={palette.brand} />
          )}
          <ChartLabel x={x + slot / 2} y={plot.bottom + 13} text={monthLabel(yearMonth, slot)} bold={chosen} />
        </G>
      );
    });
  }

  const columns = pairs.map(({ yearMonth, totalAmount, earlier }) => (
    <Pressable
      key={yearMonth}
      role="button"
      aria-label={t('monthly.bar', {
        month: formatMonth(yearMonth),
        amount: formatWon(totalAmount),
        earlier: formatWon(earlier),
      })}
      onPress={() => onPress(yearMonth)}
      className="flex-1 rounded-lg active:bg-ink/10"
    />
  ));

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="caption">{t('monthly.unit')}</Text>
        <Legend
          entries={[
            { label: t('monthly.yearEarlier'), color: earlierColor },
            { label: t('monthly.spent'), color: palette.brand },
          ]}
        />
      </View>
      <ChartFrame axis={axis} formatTick={(tick) => inUnits(tick, unit)} overlay={columns}>
        {draw}
      </ChartFrame>
    </View>
  );
}
