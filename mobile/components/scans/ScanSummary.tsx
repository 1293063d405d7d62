import { seoulDate } from '@flower/domain/dates';
import { groupDigits } from '@flower/domain/money';
import { canCancelScan, isScanOpen, type ScanRequest } from '@flower/domain/scans';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { StatusTag } from '@/components/ui/StatusTag';
import { ValueRow } from '@/components/ui/ValueRow';
import { formatDate } from '@/utils/format/format';
import { ScanTracker } from './ScanTracker';

/** A request as both sides see it: where it stands, what was asked for, and its counts. */
export function ScanSummary({ request, children }: { request: ScanRequest; children?: ReactNode }): ReactElement {
  const { t } = useTranslation('scans');
  const { status, returnOption, returnAddress } = request;
  const open = isScanOpen(request);
  const arrived = status !== 'cancelled' && !canCancelScan(request);
  const count = (field: 'estCount' | 'receivedCount' | 'registeredCount' | 'processingCount' | 'rejectedCount') => {
    const value = request[field];
    return <ValueRow label={t(field)} value={value === null ? null : t('sheets', { number: groupDigits(value) })} />;
  };
  return (
    <Card
      icon="mail"
      title={t('appliedOn', { date: formatDate(seoulDate(request.createdAt)) })}
      trailing={
        open ? undefined : status === 'done' ? (
          <StatusTag tone="good" label={t('status.done')} />
        ) : (
          <StatusTag icon="close-circle-outline" label={t('status.cancelled')} />
        )
      }
    >
      {open && <ScanTracker status={status} />}
      <View className="gap-1.5 border-t border-ink/15 pt-3">
        <ValueRow label={t('fromDate')} value={formatDate(request.fromDate)} />
        <ValueRow label={t('returnOption')} value={t(`returnOptions.${returnOption}`)} />
        {returnOption === 'return' && (
          <ValueRow label={t('returnAddress')} value={returnAddress ?? t('senderAddress')} />
        )}
        {count('estCount')}
        {arrived && count('receivedCount')}
        {arrived && count('registeredCount')}
        {request.processingCount > 0 && count('processingCount')}
        {request.rejectedCount > 0 && count('rejectedCount')}
      </View>
      {children}
    </Card>
  );
}
