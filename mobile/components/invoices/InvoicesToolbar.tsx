import { thisMonth } from '@flower/domain/dates';
import type { Invoice } from '@flower/domain/invoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HometaxListButton } from '@/components/hometax/HometaxListButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Select } from '@/components/ui/Select';
import { useZipDownload } from '@/hooks/invoices/useInvoiceFiles';
import { formatMonth } from '@/utils/format/format';
import { isYear, periodChoices } from '@/utils/invoices/invoiceGroups';

interface Props {
  period: string;
  onPeriod: (period: string) => void;
  /** What "Download all" saves. */
  invoices: Invoice[];
}

export function InvoicesToolbar({ period, onPeriod, invoices }: Props): ReactElement {
  const { t } = useTranslation('invoices');
  const zip = useZipDownload();
  const labelOf = (value: string): string => (isYear(value) ? t('year', { year: value }) : formatMonth(value));
  const options = periodChoices(thisMonth()).map((value) => ({ value, label: value ? labelOf(value) : t('allTime') }));
  return (
    <View className="gap-2 px-4 py-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Select chip label={t('period')} options={options} value={period} onChange={onPeriod} />
        <Button
          variant="secondary"
          icon="archive-outline"
          label={t('downloadAll')}
          disabled={invoices.length === 0}
          busy={zip.progress !== undefined}
          onPress={() => zip.start(`${t('zipName')}${period && `_${period}`}.zip`, invoices)}
        />
      </View>
      {invoices.length > 0 && <HometaxListButton />}
      {zip.lost.length > 0 && <Notice tone="warning" message={t('zipLacks', { names: zip.lost.join(', ') })} />}
      {zip.progress !== undefined && <ProgressBar value={zip.progress} label={t('zipping')} />}
    </View>
  );
}
