import type { Receipt } from '@flower/domain/receipts';
import { isUndated } from '@flower/domain/undated';
import { memo } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import type { DraftForm } from '@/hooks/entry/draftForm';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { DateInput } from './DateInput';
import { LinesSection } from './LinesSection';
import { WholesalerInput } from './WholesalerInput';
import { TaxSection } from './TaxSection';
import { YearHint } from './YearHint';

interface Props {
  form: DraftForm;
  receipt: Receipt;
}

/** Each field follows its own value, so that saving, and news from the server, draw none of them again. */
export const EntryFields = memo(function EntryFields({ form, receipt }: Props) {
  const wide = useIsWide();
  const tax = <TaxSection half={Boolean(receipt.paperId)} />;
  return (
    <FormProvider {...form}>
      <View className="z-20 flex-row flex-wrap gap-3">
        <WholesalerInput receipt={receipt} className="z-10 min-w-64 flex-[3]" />
        <DateInput className="min-w-36 flex-1" />
      </View>
      {isUndated(receipt) && <YearHint receipt={receipt} />}
      {wide && tax}
      <LinesSection />
      {/* It is seldom changed, and on a phone would push the lines out of sight. */}
      {!wide && tax}
    </FormProvider>
  );
});
