import type { HometaxQuery } from '@flower/domain/documents';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { WholesalerFormSheet } from '@/components/wholesalers/WholesalerFormSheet';
import { useHometaxPlan } from '@/hooks/desk/useDesk';
import { useWholesaler } from '@/hooks/wholesalers/useWholesalers';
import { HometaxFileRow } from './HometaxFileRow';

/** A partner's bulk-issue spreadsheets, after whatever must be filled in before they can be made. */
export function HometaxSheet({ onClose, ...month }: HometaxQuery & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('desk', { keyPrefix: 'hometax' });
  const plan = useHometaxPlan(month);
  const wholesaler = useWholesaler(month.wholesalerId).data;
  const [editing, setEditing] = useState(false);
  return (
    <Sheet visible title={t('title')} onClose={onClose}>
      <QueryState query={plan}>
        {({ missing, files, revisedCount }) => (
          <>
            {missing.map(({ id, name, party, fields }) => (
              <Notice
                key={id}
                tone="warning"
                message={t('missing', { name, fields: fields.map((field) => t(`field.${field}`)).join(', ') })}
              >
                {party === 'wholesaler' && (
                  <Button label={t('fill')} disabled={!wholesaler} onPress={() => setEditing(true)} />
                )}
              </Notice>
            ))}
            <Text>{t(files.length > 0 ? 'explanation' : 'none')}</Text>
            {files.map((file) => (
              <HometaxFileRow key={file.url} file={file} disabled={missing.length > 0} />
            ))}
            {revisedCount > 0 && <Notice message={t('revised', { count: revisedCount })} />}
          </>
        )}
      </QueryState>
      {editing && <WholesalerFormSheet wholesaler={wholesaler} onClose={() => setEditing(false)} />}
    </Sheet>
  );
}
