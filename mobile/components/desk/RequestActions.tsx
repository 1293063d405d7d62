import type { InvoiceRequest } from '@flower/domain/requests';
import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useRequestMove } from '@/hooks/desk/useRequests';
import { useWholesaler } from '@/hooks/wholesalers/useWholesalers';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';
import { isStranded } from '@/utils/desk/monthSteps';
import { RequestRowsSheet } from './RequestRowsSheet';

/** The link is offered only inside its message: opening it here would count as the wholesaler's having seen it. */
export function RequestActions({ request }: { request: InvoiceRequest }): ReactElement {
  const { t } = useTranslation('requests');
  const { id, message, isLinkLive, needsReminder } = request;
  const phone = useWholesaler(request.wholesalerId).data?.phone;
  const move = useRequestMove(id);
  const [sheet, setSheet] = useState<'rows' | 'revoke'>();
  const [copyFailed, setCopyFailed] = useState(false);
  const byHand = needsReminder || (isStranded(request) && isLinkLive);
  const passOn = needsReminder ? 'reminded' : 'handed';
  const closeSheet = (): void => setSheet(undefined);

  async function copy(): Promise<void> {
    const copied = await setStringAsync(message).catch(() => false);
    setCopyFailed(!copied);
    if (copied) showToast(t('copied'), 'good');
  }

  function resend(): void {
    move.mutate('resend', {
      onSuccess: ({ recipient }) => showToast(recipient ? t('resent', { recipient }) : t('noAddress')),
    });
  }

  return (
    <>
      {byHand && phone ? <ValueRow label={t('phone')} value={phone} /> : null}
      {(byHand || copyFailed) && (
        <Text variant="caption" selectable className="rounded-xl bg-page p-3">
          {message}
        </Text>
      )}
      {copyFailed && <Notice tone="bad" message={t('copyFailed')} />}
      {!sheet && <Notice tone="bad" message={move.error && errorMessage(move.error)} />}
      {byHand && (
        <View className="flex-row flex-wrap gap-2">
          <Button className="grow" icon="copy-outline" label={t('copy')} onPress={copy} />
          <Button
            className="grow"
            variant="secondary"
            label={t('handed')}
            disabled={move.isPending}
            onPress={() => move.mutate(passOn)}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Chip label={t('rows.title')} onPress={() => setSheet('rows')} />
        {isLinkLive && !byHand && <Chip label={t('copy')} onPress={() => void copy()} />}
        <Chip label={t(isLinkLive ? 'resend' : 'renew')} onPress={resend} />
        {isLinkLive && <Chip label={t('revoke.action')} onPress={() => setSheet('revoke')} />}
      </View>
      {sheet === 'rows' && <RequestRowsSheet id={id} onClose={closeSheet} />}
      <ConfirmSheet
        danger
        visible={sheet === 'revoke'}
        title={t('revoke.question')}
        message={t('revoke.explanation')}
        confirmLabel={t('revoke.action')}
        onConfirm={() => move.mutateAsync('revoke')}
        onClose={closeSheet}
      />
    </>
  );
}
