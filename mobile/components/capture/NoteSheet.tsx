import { MAX_NOTE_LENGTH } from '@flower/domain/receipts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import type { CaptureSession } from '@/hooks/capture/useCaptureSession';
import type { Shot } from '@/utils/capture/shot';

interface Props {
  session: CaptureSession;
  shot: Shot;
  onClose: () => void;
}

/** The note goes on the photo as she types, so closing this in any way keeps it. */
export function NoteSheet({ session, shot, onClose }: Props): ReactElement {
  const { t } = useTranslation(['capture', 'common']);
  return (
    <Sheet visible title={t('note')} onClose={onClose} footer={<Button label={t('common:done')} onPress={onClose} />}>
      <TextField
        label={t('note')}
        hideLabel
        hint={t('noteHint')}
        placeholder={t('noteExample')}
        autoFocus
        multiline
        maxLength={MAX_NOTE_LENGTH}
        value={shot.details.note ?? ''}
        onChangeText={(note) => session.describe([shot], { note })}
        inputClassName="min-h-24"
      />
    </Sheet>
  );
}
