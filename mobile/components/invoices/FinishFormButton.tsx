import { isVoid } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';

export function FinishFormButton({ invoice, onPress }: { invoice: Invoice; onPress: () => void }): ReactElement {
  const { t } = useTranslation(['collect', 'invoiceState']);
  const label = t(isVoid(invoice) ? 'cancel.action' : 'invoiceState:close.receive');
  return <Button className="grow" variant="secondary" icon="checkmark" label={label} onPress={onPress} />;
}
