import type { Standing } from '@flower/domain/checking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';

/** Sits on the corner of a value that the machine read, so that colour is not the only sign. */
export function SuggestionMark({ id, standing }: { id?: string; standing: Standing }): ReactElement {
  const { t } = useTranslation('entry');
  const doubtful = standing === 'doubtful';
  return (
    <View
      id={id}
      role="img"
      aria-label={t(`reading.${standing}`)}
      className={`pointer-events-none absolute -left-1 -top-0.5 rounded-full p-0.5 ${doubtful ? 'bg-glow' : 'bg-page'}`}
    >
      <Icon name={doubtful ? 'help' : 'scan'} size={14} tone={doubtful ? 'onGlow' : 'link'} />
    </View>
  );
}
