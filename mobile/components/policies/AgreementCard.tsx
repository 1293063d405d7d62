import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAgree } from '@/hooks/account/useAgree';
import { useMe } from '@/hooks/account/useMe';
import { errorMessage } from '@/utils/api/errors';
import { PolicyLinks } from './PolicyLinks';

/** Asks an owner who has not agreed to the present terms. It stands in the way of nothing. */
export function AgreementCard(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { mutate, isPending, error } = useAgree();
  if (!useMe()?.needsAgreement) return null;
  return (
    <Card icon="shield-checkmark-outline" title={t('agreement.title')} subtitle={t('agreement.meanwhile')}>
      <Text>{t('agreement.shared')}</Text>
      <PolicyLinks />
      <Notice tone="bad" message={error && errorMessage(error)} />
      <Button label={t('agreement.agree')} variant="secondary" busy={isPending} onPress={() => mutate()} />
    </Card>
  );
}
