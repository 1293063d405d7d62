import { MAX_LINES } from '@flower/domain/entry';
import { BLANK_LINE, COLUMNS, isBlankLine, type DraftLine, type EntryDraft } from '@flower/domain/entryDraft';
import type { Receipt } from '@flower/domain/receipts';
import { useCallback, useContext, useLayoutEffect, type ReactElement } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useTableLines } from '@/hooks/entry/useTableLines';
import { useItemNames } from '@/hooks/entry/useItemNames';
import { useReading } from '@/hooks/entry/useReading';
import { FieldFocusContext } from '@/utils/entry/fieldFocus';
import { COLUMN_WIDTHS, LineRow } from './LineRow';

const isFull = (lines: DraftLine[]): boolean => lines.length < MAX_LINES && !lines.slice(-1).some(isBlankLine);

/** The receipt's lines. A blank one always waits at the end, so there is no button to add one. */
export function LinesSection({ receipt }: { receipt: Receipt }): ReactElement {
  const { t } = useTranslation('entry');
  const table = useTableLines();
  const focus = useContext(FieldFocusContext);
  const { control, getValues } = useFormContext<EntryDraft>();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const wholesalerId = useWatch({ control, name: 'wholesalerId' });
  const names = useItemNames(wholesalerId);
  const filledBy = getValues('reading');
  const isOther = filledBy && wholesalerId && wholesalerId !== (filledBy.wholesalerId ?? receipt.wholesalerId);
  const reading = useReading(isOther ? receipt : undefined, wholesalerId);
  const needsBlank = useWatch({ control, name: 'lines', compute: isFull });

  useLayoutEffect(() => {
    if (isFull(getValues('lines'))) append(BLANK_LINE, { shouldFocus: false });
  }, [needsBlank, fields.length, append, getValues]);

  const removeLine = useCallback(
    (index: number) => {
      const lines = getValues('lines');
      if (index === lines.length - 1 && isBlankLine(lines[index]!)) return;
      focus.moveTo(`lines.${index + 1}.itemName`, 'stated');
      remove(index);
    },
    [focus, getValues, remove],
  );

  return (
    <View className="z-10 gap-1">
      <View className="flex-row gap-1.5 pr-[102px]">
        {(table ? COLUMNS : COLUMNS.slice(0, 1)).map((column) => (
          <Text
            key={column}
            variant="caption"
            bold
            className={`${COLUMN_WIDTHS[column]} ${column === 'itemName' ? '' : 'text-right'}`}
          >
            {t(`line.${column}`)}
          </Text>
        ))}
      </View>
      {fields.map(({ id }, index) => (
        // Each line lies over the next, so that its offers do.
        <View key={id} style={{ zIndex: fields.length - index }}>
          <LineRow index={index} shopId={receipt.shopId} names={names} reading={reading} onRemove={removeLine} />
        </View>
      ))}
    </View>
  );
}
