import type { DeskTally } from '@flower/domain/desk';
import type { InvoiceRequest, RequestScope } from '@flower/domain/requests';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { KeyHint } from '@/components/ui/KeyHint';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useRequestPreview, useSendRequests } from '@/hooks/desk/useRequests';
import { useKeys } from '@/hooks/ui/useKeys';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';
import { needsPassingOn } from '@/utils/desk/monthSteps';
import { RequestList } from './RequestList';
import { SendPreview } from './SendPreview';

interface Props {
  scope: RequestScope;
  counts: DeskTally['counts'];
  onClose: () => void;
}

/** Shows what the partners would be asked, sends it, and then stays only for the messages that she must pass on. */
export function SendRequestsSheet({ scope, counts, onClose }: Props): ReactElement {
  const { t } = useTranslation('requests');
  const preview = useRequestPreview(scope);
  const sending = useSendRequests(scope);
  const canSend = Boolean(preview.data?.wholesalerCount) && !sending.isSuccess;

  function onSuccess(sent: InvoiceRequest[]): void {
    const count = sent.filter((request) => !needsPassingOn(request)).length;
    if (count > 0) showToast(t('send.queued', { count }), 'good');
    if (sent.length === 0) showToast(t('send.nothing'));
    if (count === sent.length) onClose();
  }
  const send = (): void => sending.mutate(undefined, { onSuccess });
  useKeys(
    { 'Ctrl+Enter': canSend && !sending.isPending ? send : undefined },
    ({ inSheet, inField }) => inSheet && !inField,
  );

  if (sending.data?.some(needsPassingOn)) {
    return (
      <Sheet visible title={t('passOn.title')} onClose={onClose}>
        <RequestList scope={scope} />
      </Sheet>
    );
  }

  const footer = canSend && (
    <>
      <Notice tone="bad" message={sending.error && errorMessage(sending.error)} />
      <Button icon="paper-plane-outline" label={t('send.title')} busy={sending.isPending} onPress={send} />
      <KeyHint keys={t('send.keys')} />
    </>
  );
  return (
    <Sheet visible title={t('send.title')} busy={sending.isPending} {...{ footer, onClose }}>
      {preview.isLoading && <Text>{t('send.preparing')}</Text>}
      <QueryState query={preview}>
        {(loaded) => <SendPreview yearMonth={scope.yearMonth} preview={loaded} receipts={counts} />}
      </QueryState>
    </Sheet>
  );
}
