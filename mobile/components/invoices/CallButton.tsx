import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useNoteCall } from '@/hooks/invoices/useChecklist';
import { showToast } from '@/store/toast';

/** Dials first, so that a call needs no data signal. */
export function CallButton({ invoiceId, number }: { invoiceId: string; number: string }): ReactElement {
  const { t } = useTranslation('collect');
  const note = useNoteCall(invoiceId);
  const call = (): Promise<void> =>
    Linking.openURL(`tel:${number}`).then(
      () => note.mutate(undefined, { onError: () => showToast(t('callNotNoted'), 'bad') }),
      () => showToast(t('cannotCall', { number }), 'bad'),
    );
  return <Button className="grow" variant="secondary" icon="call-outline" label={t('call')} onPress={call} />;
}
