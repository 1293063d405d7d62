import { earlierAmounts } from '@flower/domain/invoiceRules';
import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { OptionRow } from '@/components/ui/OptionRow';
import { Text } from '@/components/ui/Text';
import { formatWon } from '@/utils/format/format';

interface Props {
  invoice: Invoice;
  value: number | undefined;
  onChange: (amount: number) => void;
}

/** For an invoice whose total changed after it went out. No answer is preset, so none is given unread. */
export function IssuedAmountQuestion({ invoice, value, onChange }: Props): ReactElement {
  const { t } = useTranslation('invoiceState', { keyPrefix: 'close' });
  const { totalAmount } = invoice;
  return (
    <>
      <Notice tone="warning" message={t('changed')} />
      <View role="radiogroup" aria-label={t('question')}>
        <Text bold>{t('question')}</Text>
        {[totalAmount, ...earlierAmounts(invoice)].map((amount) => (
          <OptionRow
            key={amount}
            role="radio"
            aria-checked={amount === value}
            icon={amount === value ? 'radio-button-on' : 'radio-button-off'}
            label={formatWon(amount)}
            hint={t(amount === totalAmount ? 'current' : 'earlier')}
            onPress={() => onChange(amount)}
          />
        ))}
      </View>
      {value !== undefined && value !== totalAmount && <Text>{t('staysOpen', { total: formatWon(totalAmount) })}</Text>}
    </>
  );
}
