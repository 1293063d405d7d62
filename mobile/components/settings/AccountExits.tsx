import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { OptionRow } from '@/components/ui/OptionRow';
import { useAccountExit } from '@/hooks/account/useAccountExit';
import { useIsOperator } from '@/hooks/account/useMe';
import { DeletionSheet } from './DeletionSheet';

/** Sign-out and, for an owner, deletion. */
export function AccountExits(): ReactElement {
  const { t } = useTranslation('settings');
  const { queuedCount, signOut } = useAccountExit();
  const operator = useIsOperator();
  const [asking, setAsking] = useState<'signOut' | 'deletion'>();
  const close = (): void => setAsking(undefined);
  return (
    <View>
      <OptionRow
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={queuedCount ? () => setAsking('signOut') : signOut}
      />
      {!operator && (
        <OptionRow danger icon="trash-outline" label={t('deletion.action')} onPress={() => setAsking('deletion')} />
      )}
      <ConfirmSheet
        visible={asking === 'signOut'}
        title={t('signOut.action')}
        message={t('signOut.queued', { count: queuedCount })}
        confirmLabel={t('signOut.anyway')}
        onConfirm={signOut}
        onClose={close}
      />
      {asking === 'deletion' && <DeletionSheet onClose={close} />}
    </View>
  );
}
