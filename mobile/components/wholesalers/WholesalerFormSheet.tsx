import { formatBizRegNo } from '@flower/domain/bizRegNo';
import { TAX_TYPES } from '@flower/domain/money';
import { wholesalerInputSchema, type Wholesaler } from '@flower/domain/wholesalers';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { Field } from '@/components/ui/Field';
import { FormCheckbox } from '@/components/ui/FormCheckbox';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField, type FormTextFieldProps } from '@/components/ui/FormTextField';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { useSaveWholesaler } from '@/hooks/wholesalers/useWholesalers';
import { showToast } from '@/store/toast';
import { LookalikeNotice } from './LookalikeNotice';
import { MergeButton } from './MergeButton';

type Typed = z.input<typeof wholesalerInputSchema>;

const DETAILS = ['representative', 'address', 'businessType', 'businessItem', 'phone', 'email'] as const;
type TextName = 'name' | 'marketName' | 'bizRegNo' | (typeof DETAILS)[number];

const KEYBOARDS: Partial<Record<TextName, Partial<FormTextFieldProps<Typed, unknown>>>> = {
  bizRegNo: { inputMode: 'numeric', placeholder: '000-00-00000' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none' },
};

interface Props {
  /** The wholesaler to edit. Left out, the sheet adds one. */
  wholesaler?: Wholesaler;
  /** What was typed in a search that found nothing. */
  initialName?: string;
  /** Offers to merge the wholesaler into another. */
  mergeable?: boolean;
  onSaved?: (wholesaler: Wholesaler) => void;
  onClose: () => void;
}

function typedValues(wholesaler: Wholesaler | undefined, name: string): Typed {
  return {
    name: wholesaler?.name ?? name,
    marketName: wholesaler?.marketName ?? '',
    bizRegNo: formatBizRegNo(wholesaler?.bizRegNo ?? ''),
    isPartner: wholesaler?.isPartner ?? false,
    active: wholesaler?.active ?? true,
    defaultTaxType: wholesaler?.defaultTaxType ?? 'exempt',
    ...Object.fromEntries(DETAILS.map((detail) => [detail, wholesaler?.[detail] ?? ''])),
  };
}

/** Adds or edits a wholesaler. Render it only while it is open. */
export function WholesalerFormSheet({
  wholesaler,
  initialName = '',
  mergeable,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['wholesalers', 'common']);
  // Changes are measured against the wholesaler as it was opened, even if a newer copy arrives meanwhile.
  const [opened] = useState(wholesaler);
  const form = useForm({
    resolver: zodResolver(wholesalerInputSchema),
    defaultValues: typedValues(opened, initialName),
  });
  const { control, watch } = form;
  const save = useSaveWholesaler(opened);
  const submission = useSubmit(form, async (values) => {
    const saved = await save.mutateAsync(values);
    onSaved?.(saved);
    if (!opened && saved.name !== values.name) showToast(t('merge.ledTo', { typed: values.name, name: saved.name }));
    onClose();
  });

  const input = (name: TextName): ReactElement => (
    <FormTextField
      key={name}
      {...KEYBOARDS[name]}
      control={control}
      name={name}
      label={t(`fields.${name}`)}
      autoFocus={name === 'name' && !wholesaler}
      autoComplete="off"
      autoCorrect={false}
      onSubmitEditing={submission.submit}
    />
  );
  const flag = (name: 'isPartner' | 'active'): ReactElement => (
    <FormCheckbox control={control} name={name} label={t(`fields.${name}`)} hint={t(`hints.${name}`)} />
  );

  return (
    <FormSheet
      title={t(wholesaler ? 'editTitle' : 'addTitle')}
      submitLabel={t('common:save')}
      {...{ submission, onClose }}
    >
      {input('name')}
      {input('marketName')}
      {input('bizRegNo')}
      {!wholesaler && !submission.busy && <LookalikeNotice name={watch('name')} bizRegNo={watch('bizRegNo') ?? ''} />}
      {flag('isPartner')}
      {wholesaler && flag('active')}
      <Field label={t('fields.defaultTaxType')}>
        <Controller
          control={control}
          name="defaultTaxType"
          render={({ field }) => (
            <Segmented
              label={t('fields.defaultTaxType')}
              options={TAX_TYPES.map((value) => ({ value, label: t(`taxTypes.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Field>
      <Text variant="heading" className="pt-2">
        {t('detailsHeading')}
      </Text>
      {DETAILS.map(input)}
      {wholesaler && mergeable && <MergeButton wholesaler={wholesaler} unsaved={submission.dirty} />}
    </FormSheet>
  );
}
