import { POLICY_PAGES } from '@flower/domain/policies';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PolicyLinks } from '@/components/policies/PolicyLinks';
import { Card } from '@/components/ui/Card';
import { APP_VERSION } from '@/utils/device/appVersion';

export function AboutCard(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Card
      icon="information-circle-outline"
      title={t('common:appName')}
      subtitle={t('version', { version: APP_VERSION })}
    >
      <PolicyLinks pages={POLICY_PAGES} />
    </Card>
  );
}
