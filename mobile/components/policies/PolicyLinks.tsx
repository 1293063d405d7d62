import type { PolicyPage } from '@flower/domain/policies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OptionRow } from '@/components/ui/OptionRow';
import { useOpenPolicy } from '@/hooks/account/useOpenPolicy';

/** Each opens in the browser, so a form that she is filling in stays as it is. */
export function PolicyLinks({ pages = ['terms', 'privacy'] }: { pages?: readonly PolicyPage[] }): ReactElement {
  const { t } = useTranslation('auth');
  const open = useOpenPolicy();
  return (
    <View>
      {pages.map((page) => (
        <OptionRow key={page} icon="open-outline" label={t(`policies.${page}`)} onPress={() => open(page)} />
      ))}
    </View>
  );
}
