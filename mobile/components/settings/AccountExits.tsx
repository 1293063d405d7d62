import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { useAccountExit } from '@/hooks/account/useAccountExit';
import { useIsOperator } from '@/hooks/account/useMe';
import { useUnsent } from '@/hooks/chat/useUnsent';
import { useIsUploadingScans } from '@/hooks/scans/useScanUploads';
import { DeletionSheet } from './DeletionSheet';

/** Sign-out and, for an owner, deletion. */
export function AccountExits(): ReactElement {
  const { t } = useTranslation(['settings', 'chat', 'scans']);
  const { queuedCount, signOut } = useAccountExit();
  const unsentCount = useUnsent().length;
  const uploading = useIsUploadingScans();
  const operator = useIsOperator();
  const [asking, setAsking] = useState<'signOut' | 'deletion'>();
  const close = (): void => setAsking(undefined);
  return (
    <View>
      <OptionRow
        icon="log-out-outline"
        label={t('signOut.action')}
        onPress={queuedCount || unsentCount || uploading ? () => setAsking('signOut') : signOut}
      />
      {!operator && (
        <OptionRow danger icon="trash-outline" label={t('deletion.action')} onPress={() => setAsking('deletion')} />
      )}
      <ConfirmSheet
        visible={asking === 'signOut'}
        title={t('signOut.action')}
        message={queuedCount ? t('signOut.queued', { count: queuedCount }) : undefined}
        confirmLabel={t('signOut.anyway')}
        onConfirm={signOut}
        onClose={close}
      >
        {unsentCount > 0 && <Notice tone="warning" message={t('chat:lostAtSignOut', { count: unsentCount })} />}
        {uploading && <Notice tone="warning" message={t('scans:photos.stoppedAtSignOut')} />}
      </ConfirmSheet>
      {asking === 'deletion' && <DeletionSheet onClose={close} />}
    </View>
  );
}
