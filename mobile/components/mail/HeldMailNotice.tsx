import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useReleaseMail } from '@/hooks/mail/useMailStatus';

export function HeldMailNotice({ held }: { held: number }): ReactElement {
  const { t } = useTranslation('mail');
  const release = useReleaseMail();
  const [asking, setAsking] = useState(false);
  return (
    <Notice tone="warning" message={t('held', { number: held })}>
      <Button variant="secondary" className="self-start" label={t('release')} onPress={() => setAsking(true)} />
      <ConfirmSheet
        visible={asking}
        title={t('releaseQuestion')}
        message={t('releaseWarning')}
        confirmLabel={t('release')}
        onConfirm={() => release.mutateAsync()}
        onClose={() => setAsking(false)}
      />
    </Notice>
  );
}
