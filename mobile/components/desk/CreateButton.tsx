import type { DeskTally } from '@flower/domain/desk';
import type { InvoiceScope } from '@flower/domain/invoices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useCreateInvoices } from '@/hooks/desk/useDesk';
import { notTyping, useKeys } from '@/hooks/ui/useKeys';
import { showToast } from '@/store/toast';
import { errorMessage } from '@/utils/api/errors';

interface Props {
  label: string;
  variant?: ButtonProps['variant'];
  scope: InvoiceScope;
  counts: DeskTally['counts'];
  /** A key that presses it. */
  shortcut?: string;
  onCreated?: () => void;
}

/** Creating is safe to repeat, so it asks nothing first. It shows only while some receipt waits for an invoice. */
export function CreateButton({ label, variant, scope, counts, shortcut, onCreated }: Props): ReactElement | null {
  const { t } = useTranslation('desk');
  const [includeScanProxy, setIncludeScanProxy] = useState(false);
  const create = useCreateInvoices();
  const receiptCount = counts.ready + (includeScanProxy ? counts.scanned : 0);

  function onSuccess(count: number): void {
    showToast(count > 0 ? t('create.done', { count }) : t('create.unchanged'), 'good');
    setIncludeScanProxy(false);
    onCreated?.();
  }

  function start(): void {
    if (receiptCount > 0 && !create.isPending) create.mutate({ ...scope, includeScanProxy }, { onSuccess });
  }
  useKeys(shortcut ? { [shortcut]: start } : {}, notTyping);

  if (counts.ready + counts.scanned === 0 && !create.isPending) return null;
  return (
    <>
      {counts.scanned > 0 && (
        <Checkbox
          label={t('create.includeScanned', { count: counts.scanned })}
          hint={t('create.scannedHint')}
          value={includeScanProxy}
          onChange={setIncludeScanProxy}
        />
      )}
      <Notice tone="bad" message={create.error && errorMessage(create.error)} />
      {(receiptCount > 0 || create.isPending) && (
        <>
          <Button variant={variant} label={label} busy={create.isPending} onPress={start} />
          {counts.unprocessed > 0 && (
            <Text variant="caption">{t('create.unprocessed', { count: counts.unprocessed })}</Text>
          )}
        </>
      )}
    </>
  );
}
