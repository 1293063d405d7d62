import { nextDoubt } from '@flower/domain/checking';
import { isBlankLine, type EntryDraft } from '@flower/domain/entryDraft';
import { withoutReading } from '@flower/domain/suggestions';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import type { EntryEditor } from '@/hooks/entry/useEntryForm';
import { useHasKeyboard } from '@/hooks/ui/useHasKeyboard';
import { useKeys } from '@/hooks/ui/useKeys';
import { SHORTCUTS } from '@/utils/entry/shortcuts';

type Tool = [keys: string, act: () => void, icon: IconName, label: string];

/** Goes to the next doubt, and clears the reading. One that was cleared, or came late, can fill a form with no lines. */
export function ReadingTools({ editor: { form, focus, fillIn } }: { editor: EntryEditor }): ReactElement | null {
  const { t } = useTranslation('entry');
  const hasKeyboard = useHasKeyboard();
  const { filledIn, empty } = useWatch({
    control: form.control,
    compute: ({ reading, lines }: EntryDraft) => ({ filledIn: Boolean(reading), empty: lines.every(isBlankLine) }),
  });
  const redraft = (change: (draft: EntryDraft) => EntryDraft) => (): void =>
    form.reset(change(form.getValues()), { keepDefaultValues: true });
  const toDoubt = (): void => focus.moveTo(nextDoubt(form.getValues(), focus.current));

  const whileFilled: Tool[] = [
    [SHORTCUTS.doubt, toDoubt, 'arrow-forward-circle-outline', t('keys.doubt')],
    [SHORTCUTS.reading, redraft(withoutReading), 'trash-outline', t('reading.clear')],
  ];
  const whileEmpty: Tool[] = fillIn && empty ? [[SHORTCUTS.reading, redraft(fillIn), 'scan', t('reading.fill')]] : [];
  const tools = filledIn ? whileFilled : whileEmpty;
  useKeys(Object.fromEntries(tools));
  if (tools.length === 0) return null;
  return (
    <View className="flex-row items-end">
      {tools.map(([keys, act, icon, label]) => (
        <View key={keys} className="items-center">
          {hasKeyboard && (
            <Text variant="tiny" bold>
              {keys}
            </Text>
          )}
          <IconButton repeats={act === toDoubt} icon={icon} label={label} tabIndex={-1} onPress={act} />
        </View>
      ))}
    </View>
  );
}
