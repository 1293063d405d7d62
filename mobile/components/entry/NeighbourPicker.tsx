import type { Receipt } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { ZoomablePhoto } from '@/components/ui/ZoomablePhoto';
import { useNeighbours } from '@/hooks/entry/useNeighbours';
import { useKeys } from '@/hooks/ui/useKeys';
import { SHORTCUTS } from '@/utils/entry/shortcuts';
import { summarize } from '@/utils/entry/summarize';
import { Pager } from './Pager';

interface Props {
  receipt: Receipt;
  label: string;
  value: Receipt | undefined;
  onChange: (other: Receipt) => void;
}

/** Chooses another of the shop's receipts by its photo. None is chosen until she has asked to see one. */
export function NeighbourPicker({ receipt, label, value, onChange }: Props): ReactElement {
  const { t } = useTranslation('entry');
  const neighbours = useNeighbours(receipt);
  const listed = neighbours.data?.neighbours ?? [];
  const others = value && !listed.some(({ id }) => id === value.id) ? [value, ...listed] : listed;
  const index = others.findIndex(({ id }) => id === value?.id);

  const start = (): void => others[0] && onChange(others[0]);
  useKeys({ [SHORTCUTS.next]: start }, ({ inSheet }) => inSheet && !value);

  const shown = others[index];
  if (!shown && others[0])
    return <Button variant="secondary" icon="images-outline" label={t('neighbours.choose')} onPress={start} />;
  if (!shown) return <QueryState query={neighbours}>{() => <Notice message={t('neighbours.none')} />}</QueryState>;
  return (
    <View className="gap-1">
      <Text variant="caption" bold>
        {label}: {summarize(shown)}
      </Text>
      <ZoomablePhoto
        inPage
        url={shown.photoUrl}
        label={label}
        tabbable={false}
        className="h-72"
        actions={
          <Pager
            of="neighbours"
            keys="inSheet"
            index={index}
            count={others.length}
            onChange={(to) => onChange(others[to]!)}
          />
        }
      />
    </View>
  );
}
