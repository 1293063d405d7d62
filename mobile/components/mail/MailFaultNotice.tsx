import type { MailFault } from '@flower/domain/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useRetryMail } from '@/hooks/mail/useMailStatus';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';
import { formatDateTime } from '@/utils/format/format';

interface Props {
  part: 'sending' | 'bounceReader';
  fault: MailFault;
  retryAt?: string | null;
}

export function MailFaultNotice({ part, fault, retryAt }: Props): ReactElement {
  const { t } = useTranslation('mail');
  const retry = useRetryMail();
  return (
    <Notice tone="bad" message={`${t(part)}\n${t(`cause.${fault.cause}`)}`}>
      <Text variant="caption" selectable>
        {fault.detail}
      </Text>
      <Text variant="caption">
        {t('since', { time: formatDateTime(fault.since) })}
        {retryAt && `\n${t('nextTry', { time: formatDateTime(retryAt) })}`}
      </Text>
      {retry.error && <Text tone="bad">{errorMessage(retry.error)}</Text>}
      <Button
        variant="secondary"
        icon="refresh-outline"
        className="self-start"
        label={t('retry')}
        busy={retry.isPending}
        onPress={() => retry.mutate(undefined, { onSuccess: () => showToast(t('retrying')) })}
      />
    </Notice>
  );
}
