import { groupDigits } from '@flower/domain/money';
import { canCancelScan, unscannedCount, type ScanRequest, type ScanStatus } from '@flower/domain/scans';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Notice } from '@/components/ui/Notice';
import { useChangeScan, useHasRescans } from '@/hooks/scans/useScans';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { showToast } from '@/store/toast';
import { batchFormSchema } from '@/utils/scans/scanForms';
import { CancelScanButton } from './CancelScanButton';

type Move = Exclude<ScanStatus, 'applied' | 'cancelled'>;

/** The buttons that each status offers. Adding a photo starts `registering` by itself. */
const MOVES: Record<ScanStatus, Move[]> = {
  applied: ['awaiting_mail', 'received'],
  awaiting_mail: ['received'],
  received: ['done'],
  registering: ['done'],
  done: ['registering'],
  cancelled: [],
};
/** What a step means nothing without. */
const NEEDS: Partial<Record<Move, 'mailingInstructions' | 'receivedCount'>> = {
  awaiting_mail: 'mailingInstructions',
  received: 'receivedCount',
};

const typedValues = ({ mailingInstructions, receivedCount, note }: ScanRequest) => ({
  mailingInstructions: mailingInstructions ?? '',
  receivedCount: String(receivedCount ?? ''),
  note: note ?? '',
});

/** What the team writes on a batch. Each button saves it, with or without a move. */
export function BatchForm({ request, uploading }: { request: ScanRequest; uploading: boolean }): ReactElement {
  const { t } = useTranslation(['scans', 'common']);
  const change = useChangeScan(request.id);
  const hasRescans = useHasRescans(request.id);
  const [asking, setAsking] = useState(false);
  const form = useForm({
    resolver: zodResolver(batchFormSchema),
    values: typedValues(request),
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState } = form;
  const typedCount = batchFormSchema.shape.receivedCount.safeParse(useWatch({ control, name: 'receivedCount' }));
  const unscanned = typedCount.success ? unscannedCount({ ...request, receivedCount: typedCount.data }) : 0;
  const move = useRef<Move>(undefined);
  const { submit, busy, error } = useSubmit(form, async (values) => {
    const needed = move.current && NEEDS[move.current];
    if (needed && values[needed] == null) return form.setError(needed, { message: 'required' }, { shouldFocus: true });
    const saved = await change.mutateAsync({ ...values, status: move.current });
    form.reset(typedValues(saved), { keepDirtyValues: false });
    showToast(t('common:saved'), 'good');
  });

  function save(to?: Move): void {
    move.current = to;
    submit();
  }

  return (
    <Card>
      {canCancelScan(request) && (
        <FormTextField
          control={control}
          name="mailingInstructions"
          label={t('mailingInstructions')}
          hint={t('batch.instructionsHint')}
          multiline
          inputClassName="min-h-28"
        />
      )}
      <FormTextField control={control} name="receivedCount" label={t('batch.receivedCount')} inputMode="numeric" />
      <FormTextField control={control} name="note" label={t('batch.note')} multiline />
      <Notice tone="bad" message={error} />
      {MOVES[request.status].map((to, index) => (
        <Button
          key={to}
          label={t(`batch.moves.${to}`)}
          variant={index === 0 && canCancelScan(request) ? 'primary' : 'secondary'}
          disabled={busy || uploading}
          onPress={() => (to === 'done' && (hasRescans || unscanned > 0) ? setAsking(true) : save(to))}
        />
      ))}
      {formState.isDirty && (
        <Button label={t('common:save')} variant="secondary" disabled={busy} onPress={() => save()} />
      )}
      <CancelScanButton request={request} onCancel={() => change.mutateAsync({ status: 'cancelled' })} />
      <ConfirmSheet
        danger
        visible={asking}
        title={t('finish.title')}
        message={t(`finish.${request.returnOption}`)}
        confirmLabel={t('finish.confirm')}
        onConfirm={() => save('done')}
        onClose={() => setAsking(false)}
      >
        {unscanned > 0 && <Notice tone="warning" message={t('finish.unscanned', { number: groupDigits(unscanned) })} />}
        {hasRescans && <Notice tone="warning" message={t('finish.rescans')} />}
      </ConfirmSheet>
      <LeaveGuard active={formState.isDirty} />
    </Card>
  );
}
