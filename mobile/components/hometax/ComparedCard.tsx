import { formatApprovalNo } from '@flower/domain/approvalNo';
import type { Compared } from '@flower/domain/hometaxList';
import type { Amounts } from '@flower/domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { ValueRow } from '@/components/ui/ValueRow';
import { useIsOperator } from '@/hooks/account/useMe';
import { formatMonth, formatWon } from '@/utils/format/format';

export function ComparedCard({ entry }: { entry: Compared }): ReactElement {
  const { t } = useTranslation(['hometaxList', 'invoiceState']);
  const operator = useIsOperator();
  const { supplierName, supplierNo, buyerName, yearMonth, taxType, ours, listed, approvalNo, refusal } = entry;
  const onlyVatDiffers = ours?.totalAmount === listed?.totalAmount && ours?.vatAmount !== listed?.vatAmount;
  const show = ({ totalAmount, vatAmount }: Amounts): string =>
    onlyVatDiffers
      ? t('withVat', { total: formatWon(totalAmount), vat: formatWon(vatAmount) })
      : formatWon(totalAmount);
  return (
    <Card
      title={operator ? `${supplierName} → ${buyerName}` : supplierName}
      subtitle={`${formatMonth(yearMonth)} · ${t(`invoiceState:form.${taxType}`)}`}
    >
      <View>
        {ours && <ValueRow label={t('ours')} value={show(ours)} />}
        {listed && <ValueRow label={t('listed')} value={show(listed)} />}
        {operator && approvalNo && (
          <Text variant="caption" tabular selectable>
            {formatApprovalNo(approvalNo)}
          </Text>
        )}
        {!supplierNo && <Text variant="caption">{t('noNumber')}</Text>}
      </View>
      <Notice tone="bad" message={refusal} />
    </Card>
  );
}
