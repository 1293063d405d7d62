import { nextStop, type FieldName } from '@flower/domain/checking';
import { completeItem, type ItemNames } from '@flower/domain/completion';
import { UNREADABLE_ITEM } from '@flower/domain/entry';
import {
  BLANK_LINE,
  COLUMNS,
  FIGURE_READERS,
  isBlankLine,
  lineFigures,
  type Column,
  type EntryDraft,
  type Figure,
} from '@flower/domain/entryDraft';
import { presumedUnit } from '@flower/domain/lineUnits';
import { groupDigits } from '@flower/domain/money';
import type { Reading } from '@flower/domain/reading/reading';
import { memo, useContext, useState, type ReactElement } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useUsualItem } from '@/hooks/entry/useUsualItem';
import { useFieldMessage } from '@/hooks/ui/useFieldMessage';
import { useTableLines } from '@/hooks/entry/useTableLines';
import { CompletingInput } from './CompletingInput';
import { FieldFocusContext } from '@/utils/entry/fieldFocus';
import { FigureInput } from './FigureInput';
import { SHORTCUTS } from '@/utils/entry/shortcuts';

export const COLUMN_WIDTHS = {
  itemName: 'flex-[4]',
  quantity: 'flex-[2.5]',
  unitPrice: 'flex-[3]',
  amount: 'flex-[3]',
};

interface Props {
  index: number;
  shopId: string;
  names: ItemNames;
  /** The reading, with its items named from the sales of the wholesaler that is now chosen. */
  reading: Reading | undefined;
  onRemove: (index: number) => void;
}

export const LineRow = memo(function LineRow({ index, shopId, names, reading, onRemove }: Props) {
  const { t } = useTranslation('entry');
  const table = useTableLines();
  const focus = useContext(FieldFocusContext);
  const { control, getValues } = useFormContext<EntryDraft>();
  const cell = (column: Column, row = index) => `lines.${row}.${column}` as const;
  const line = useWatch({ control, name: `lines.${index}` }) ?? BLANK_LINE;
  const { field: name } = useController({ control, name: cell('itemName') });
  const errors = useFormState({ control, name: `lines.${index}` }).errors.lines?.[index];
  const faulty = COLUMNS.find((column) => errors?.[column]);
  const fault = useFieldMessage(faulty && errors?.[faulty]);
  const figures = lineFigures(line);
  const [naming, setNaming] = useState(false);
  const unit = presumedUnit(line, useUsualItem(shopId, line.itemName, !naming));
  const read = line.read && (reading?.lines[line.read.row] ?? line.read);
  const likely = [read?.itemName ?? [], read?.marks.itemName?.others ?? []].flat();
  const number = index + 1;

  function markUnreadable(): void {
    focus.moveTo(cell('quantity'));
    name.onChange(UNREADABLE_ITEM);
  }

  const common = (column: Column) => ({
    name: cell(column),
    label: t('line.cell', { column: t(`line.${column}`), number }),
    error: errors?.[column]?.message,
    keys: {
      ArrowUp: () => focus.moveTo(cell(column, index - 1), 'purchaseDate'),
      ArrowDown: () => focus.moveTo(cell(column, index + 1), 'stated'),
      [SHORTCUTS.unreadable]: markUnreadable,
      [SHORTCUTS.removeLine]: () => onRemove(index),
    },
  });

  const enter = (from: Column, ...usually: FieldName[]): void =>
    line.read && !isBlankLine(line) ? focus.moveTo(nextStop(getValues(), cell(from))) : focus.moveTo(...usually);
  // The unit price is seldom written, so Enter passes over it; Tab stops there.
  const toAmount = (from: Column): void => enter(from, cell('amount'));
  const toNextLine = (from: Column): void => enter(from, cell('itemName', index + 1), 'stated');
  const afterUnitPrice = figures.amount !== undefined && !line.amount ? toNextLine : toAmount;

  function figureCell(figure: Figure, onEnter: (from: Column) => void): ReactElement {
    const derived = figures[figure];
    const emptyHint = table ? undefined : t(`line.${figure}`);
    return (
      <View className={COLUMN_WIDTHS[figure]}>
        <FigureInput
          {...common(figure)}
          read={FIGURE_READERS[figure]}
          placeholder={derived === undefined ? emptyHint : `= ${groupDigits(derived)}`}
          {...(figure === 'quantity' && { withUnit: true, suffix: unit })}
          onEnter={() => onEnter(figure)}
        />
      </View>
    );
  }

  const nameCell = (
    <View className={`z-10 ${COLUMN_WIDTHS.itemName}`}>
      <CompletingInput
        {...common('itemName')}
        value={name.value}
        placeholder={table ? undefined : t('line.itemName')}
        onChangeText={name.onChange}
        complete={(typed) => completeItem(typed, { ...names, likely })}
        openOnFocus={!line.itemName && likely.length > 0}
        describe={(item) => item}
        onChoose={name.onChange}
        onOpenChange={setNaming}
        onDone={() => enter('itemName', isBlankLine(line) ? 'stated' : cell('quantity'))}
      />
    </View>
  );
  const figureCells = (
    <>
      {figureCell('quantity', toAmount)}
      {figureCell('unitPrice', afterUnitPrice)}
      {figureCell('amount', toNextLine)}
    </>
  );
  const buttons = (
    <View className="flex-row">
      <IconButton
        icon="help-circle-outline"
        label={t('line.unreadable', { number })}
        tabIndex={-1}
        onPress={markUnreadable}
      />
      <IconButton
        icon="close-circle-outline"
        label={t('line.remove', { number })}
        tabIndex={-1}
        onPress={() => onRemove(index)}
      />
    </View>
  );

  return (
    <View className={table ? 'gap-1' : 'gap-1.5 rounded-2xl bg-card p-2'}>
      <View className="z-10 flex-row gap-1.5">
        {nameCell}
        {table && figureCells}
        {buttons}
      </View>
      {!table && <View className="flex-row gap-1.5">{figureCells}</View>}
      {faulty && (
        <Text role="alert" variant="caption" tone="bad">
          {t(`line.${faulty}`)}: {fault}
        </Text>
      )}
    </View>
  );
});
