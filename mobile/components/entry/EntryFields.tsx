import { MAX_REMARK_LENGTH } from '@flower/domain/receiptMessages';
import type { Receipt } from '@flower/domain/receipts';
import { isUndated } from '@flower/domain/undated';
import { memo } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/ui/FormTextField';
import type { DraftForm } from '@/hooks/entry/draftForm';
import type { EntryEditor } from '@/hooks/entry/useEntryForm';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { DateInput } from './DateInput';
import { LinesSection } from './LinesSection';
import { WholesalerInput } from './WholesalerInput';
import { TaxSection } from './TaxSection';
import { YearHint } from './YearHint';

interface Props {
  form: DraftForm;
  receipt: Receipt;
  /** The sheet for a new wholesaler is open. */
  adding: boolean;
  openSheet: EntryEditor['openSheet'];
}

/** Each field follows its own value, so that saving, and news from the server, draw none of them again. */
export const EntryFields = memo(function EntryFields({ form, receipt, adding, openSheet }: Props) {
  const { t } = useTranslation('entry');
  const wide = useIsWide();
  const tax = <TaxSection half={Boolean(receipt.paperId)} />;
  return (
    <FormProvider {...form}>
      <View className="z-20 flex-row flex-wrap gap-3">
        <WholesalerInput
          receipt={receipt}
          adding={adding}
          setAdding={(open) => openSheet(open ? 'addWholesaler' : undefined)}
          className="z-10 min-w-64 flex-[3]"
        />
        <DateInput className="min-w-36 flex-1" />
      </View>
      {isUndated(receipt) && <YearHint receipt={receipt} />}
      {wide && tax}
      <LinesSection receipt={receipt} />
      {/* It is seldom changed, and on a phone would push the lines out of sight. */}
      {!wide && tax}
      {receipt.complaint ? (
        <FormTextField
          control={form.control}
          name="answer"
          label={t('owner.answer')}
          hint={t('owner.answerHint')}
          maxLength={MAX_REMARK_LENGTH}
        />
      ) : null}
    </FormProvider>
  );
});
