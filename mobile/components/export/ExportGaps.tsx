import type { Period } from '@flower/domain/dates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTaxReport } from '@/hooks/reports/useReports';
import { formatWon } from '@/utils/format/format';
import { FigureRow } from '../reports/FigureRow';
import { showReceipts, type ReceiptFilter } from '../reports/showReceipts';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';

interface Gap {
  kind: 'processing' | 'unreadable' | 'waiting' | 'none';
  receiptCount: number;
  totalAmount?: number;
  filter: ReceiptFilter;
}

/** What a period's file would still lack. */
export function ExportGaps({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation('reports');
  return (
    <QueryState query={useTaxReport(period)}>
      {({ receiptCount, totalAmount, coverage, processingCount, unreadableCount, openInvoiceCount }) => {
        const possible: Gap[] = [
          { kind: 'processing', receiptCount: processingCount, filter: { status: 'uploaded' } },
          { kind: 'unreadable', receiptCount: unreadableCount, filter: { status: 'rejected', duplicate: 'false' } },
          { kind: 'none', ...coverage.none, filter: { coverage: 'none' } },
          { kind: 'waiting', ...coverage.waiting, filter: { coverage: 'waiting' } },
        ];
        const gaps = possible.filter((gap) => gap.receiptCount > 0);
        const contents = `${t('receipts', { count: receiptCount })} · ${formatWon(totalAmount)}`;
        if (gaps.length === 0 && !openInvoiceCount) {
          return receiptCount === 0 ? (
            <Notice tone="warning" message={t('emptyPeriod')} />
          ) : (
            <Notice tone="good" message={t('export.complete', { contents })} />
          );
        }
        return (
          <Card
            icon="alert-circle-outline"
            title={t('export.missing')}
            subtitle={t('export.holds', { contents })}
            className="pb-1"
          >
            <View>
              {gaps.map((gap) => (
                <FigureRow
                  key={gap.kind}
                  label={t(`export.gaps.${gap.kind}`, { number: gap.receiptCount })}
                  value={gap.totalAmount === undefined ? <></> : formatWon(gap.totalAmount)}
                  hint={gap.totalAmount === undefined ? t('notCounted') : undefined}
                  onPress={() => showReceipts(t('export.missing'), { ...period, ...gap.filter })}
                />
              ))}
              {openInvoiceCount > 0 && (
                <FigureRow
                  label={t('export.gaps.open', { number: openInvoiceCount })}
                  value={<></>}
                  onPress={() => router.navigate('/invoices')}
                />
              )}
            </View>
          </Card>
        );
      }}
    </QueryState>
  );
}
