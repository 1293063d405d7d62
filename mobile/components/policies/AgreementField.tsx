import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useFieldMessage } from '@/hooks/ui/useFieldMessage';
import { PolicyLinks } from './PolicyLinks';

export function AgreementField(): ReactElement {
  const { t } = useTranslation('auth');
  const { field, fieldState } = useController<{ agreed: boolean }>({ name: 'agreed' });
  const error = useFieldMessage(fieldState.error);
  const label = t('agreement.label');
  return (
    <Card icon="shield-checkmark-outline" title={t('agreement.title')}>
      <Text>{t('agreement.shared')}</Text>
      <PolicyLinks />
      <Field hideLabel label={label} error={error}>
        <Checkbox label={label} value={field.value} onChange={field.onChange} />
      </Field>
    </Card>
  );
}
