import { MAX_REMARK_LENGTH, remarkSchema } from '@flower/domain/receiptMessages';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useAskOwner } from '@/hooks/entry/useRemarks';
import { useKeys } from '@/hooks/ui/useKeys';
import { useSubmit } from '@/hooks/ui/useSubmit';
import { showToast } from '@/store/toast';
import { SHORTCUTS } from '@/utils/entry/shortcuts';

interface Props {
  receiptId: string;
  /** Where there is a queue to go on with, she skips the receipt while she waits. */
  onSkip: (() => void) | undefined;
  onClose: () => void;
}

export function AskSheet({ receiptId, onSkip, onClose }: Props): ReactElement {
  const { t } = useTranslation('entry');
  const form = useForm({ resolver: zodResolver(remarkSchema), defaultValues: { text: '' } });
  const asking = useAskOwner(receiptId);
  const submission = useSubmit(form, async ({ text }) => {
    await asking.mutateAsync(text);
    showToast(t('ask.sent'));
    (onSkip ?? onClose)();
  });
  useKeys({ [SHORTCUTS.save]: submission.submit }, ({ inSheet }) => inSheet);
  return (
    <FormSheet
      title={t('keys.ask')}
      submitLabel={t(onSkip ? 'ask.sendAndSkip' : 'ask.send')}
      submission={submission}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="text"
        label={t('ask.label')}
        hint={t('ask.hint')}
        maxLength={MAX_REMARK_LENGTH}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
