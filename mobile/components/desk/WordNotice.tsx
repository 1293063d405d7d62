import type { Invoice } from '@flower/domain/invoices';
import { differsInVat } from '@flower/domain/invoiceWord';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { formatWon } from '@/utils/format/format';

/** What is said to be issued, and who says so. */
export function WordNotice({ invoice }: { invoice: Invoice }): ReactElement | null {
  const { t } = useTranslation('settling', { keyPrefix: 'word' });
  const { word, askState, totalAmount, vatAmount } = invoice;
  if (!word) return null;
  const said = t(word.isIssued ? word.by : 'heldOff', { amount: formatWon(word.amount) });
  const message = word.amount === totalAmount ? said : `${said} ${t('ours', { total: formatWon(totalAmount) })}`;
  return (
    <Notice tone={askState === 'differing' ? 'warning' : 'neutral'} message={message}>
      {differsInVat(invoice) && (
        <Text>{t('otherVat', { listed: formatWon(word.vatAmount!), ours: formatWon(vatAmount) })}</Text>
      )}
      {word.note ? <Text selectable>“{word.note}”</Text> : null}
    </Notice>
  );
}
