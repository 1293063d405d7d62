import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FileTile } from '@/components/capture/FileTile';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Photo } from '@/components/ui/Photo';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';
import { useMe } from '@/hooks/account/useMe';
import { useFieldMessage } from '@/hooks/ui/useFieldMessage';
import { errorMessage } from '@/utils/api/errors';
import { preparePicked } from '@/utils/capture/photos';
import { pickPhotos } from '@/utils/device/pickPhotos';
import type { Picked } from '@/utils/device/pickReceiptFiles';
import { resumeInterrupted, takePhoto } from '@/utils/device/systemCamera';
import type { TypedShop } from '@/utils/account/shopForm';

/** The certificate's photo, or a file whose first page it is. `progress` shows its upload. */
export function CertificateField({ progress }: { progress: number | undefined }): ReactElement {
  const { t } = useTranslation(['auth', 'capture']);
  const userId = useMe()?.user.id;
  const form = useFormContext();
  const { field, fieldState } = useController<TypedShop, 'certPhotoUrl'>({ name: 'certPhotoUrl' });
  const invalid = useFieldMessage(fieldState.error);
  const [failure, setFailure] = useState<string>();
  const [sizing, setSizing] = useState(false);
  const [fileName, setFileName] = useState<string>();

  async function attach(choosing: Promise<Picked[]> | Picked[]): Promise<void> {
    try {
      const [picked] = await choosing;
      if (!picked) return;
      setSizing(true);
      const file = await preparePicked(picked, 'certificate');
      field.onChange(file.uri);
      setFileName(file.fileName);
      setFailure(undefined);
    } catch (error) {
      setFailure(errorMessage(error));
    } finally {
      setSizing(false);
    }
  }

  const resume = useEffectEvent((typed: object, photo: Picked[]) => {
    for (const [name, value] of Object.entries(typed)) form.setValue(name, value, { shouldDirty: true });
    void attach(photo);
  });
  useEffect(() => void resumeInterrupted(userId).then((left) => left && resume(left.typed, left.photo)), [userId]);

  return (
    <Field label={t('certificate.label')} hint={t('certificate.hint')} error={failure ?? invalid}>
      {sizing && <Spinner />}
      {fileName && !sizing ? <FileTile name={fileName} className="mb-1 h-32 rounded-xl" /> : null}
      {field.value && !fileName && !sizing ? (
        <Photo url={field.value} label={t('certificate.label')} className="mb-1 h-48 rounded-xl bg-ink/10" />
      ) : null}
      {progress !== undefined && <ProgressBar value={progress} label={t('uploading')} />}
      <View className="flex-row gap-2">
        <Button
          label={t('certificate.camera')}
          icon="camera-outline"
          variant="secondary"
          className="shrink grow"
          onPress={() => attach(takePhoto(userId, form.getValues()))}
        />
        <Button
          label={t('certificate.library')}
          icon="images-outline"
          variant="secondary"
          className="shrink grow"
          onPress={() => attach(pickPhotos('library'))}
        />
      </View>
      <Button
        label={t('capture:files')}
        icon="document-outline"
        variant="quiet"
        onPress={() => attach(pickPhotos('files'))}
      />
    </Field>
  );
}
