import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { GroupHeader } from './GroupHeader';
import { Text } from './Text';

const ROWS_AT_ONCE = 30;

interface Props<Item> {
  title: string;
  /** What the group means, shown above its rows. */
  hint?: string;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  startsOpen?: boolean;
}

/** A group with a count, for rows that are already at hand. It draws a few at a time, so it may hold thousands. */
export function FoldingList<Item>({ title, hint, items, renderItem, startsOpen }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(startsOpen ? ROWS_AT_ONCE : 0);
  const open = shown > 0 && items.length > 0;
  return (
    <View className="gap-2">
      <GroupHeader title={title} count={items.length} open={open} onToggle={() => setShown(open ? 0 : ROWS_AT_ONCE)} />
      {open && hint ? <Text variant="caption">{hint}</Text> : null}
      {items.slice(0, shown).map((item, index) => (
        <Fragment key={index}>{renderItem(item)}</Fragment>
      ))}
      {open && items.length > shown && (
        <Button variant="quiet" label={t('showMore')} onPress={() => setShown(2 * shown)} />
      )}
    </View>
  );
}
