import type { Invoice } from '@flower/domain/invoices';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HometaxListButton } from '@/components/hometax/HometaxListButton';
import { Checkbox } from '@/components/ui/Checkbox';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useChecklist, useReminderChoice } from '@/hooks/invoices/useChecklist';
import { showFailure } from '@/hooks/invoices/useInvoiceFiles';
import { CollectCard } from './CollectCard';
import { CollectedCard } from './CollectedCard';
import { FinishFormSheet } from './FinishFormSheet';

export function CollectScreen(): ReactElement {
  const { t } = useTranslation('collect');
  const checklist = useChecklist();
  const choice = useReminderChoice();
  const [finishing, setFinishing] = useState<Invoice>();
  const [handledIds, setHandledIds] = useState<string[]>([]);
  const listed = (id: string): Invoice | undefined => checklist.data?.items.find((row) => row.id === id);
  const doneIds = handledIds.filter((id) => !listed(id));

  function startFinishing(invoice: Invoice): void {
    setHandledIds([...new Set([invoice.id, ...handledIds])]);
    setFinishing(invoice);
  }

  return (
    <Screen title={t('title')}>
      <QueryState query={checklist}>
        {({ items, remindsByEmail }) => (
          <>
            {items.length === 0 && <EmptyState icon="checkmark-done-outline" message={t('empty')} />}
            {items.map((row) => (
              <CollectCard key={row.id} row={row} onFinish={() => startFinishing(row)} />
            ))}
            {doneIds.length > 0 && <Text bold>{t('justDone')}</Text>}
            {doneIds.map((id) => (
              <CollectedCard key={id} id={id} />
            ))}
            <HometaxListButton />
            <Checkbox
              label={t('byEmail')}
              hint={t('byEmailHint')}
              value={remindsByEmail}
              disabled={choice.isPending}
              onChange={(isWanted) => choice.mutate(isWanted, { onError: showFailure })}
            />
          </>
        )}
      </QueryState>
      {finishing && (
        <FinishFormSheet invoice={listed(finishing.id) ?? finishing} onClose={() => setFinishing(undefined)} />
      )}
    </Screen>
  );
}
