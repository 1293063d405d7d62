import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Photo } from '@/components/ui/Photo';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Spinner } from '@/components/ui/Spinner';
import { useFieldMessage } from '@/hooks/ui/useFieldMessage';
import { errorMessage } from '@/utils/api/errors';
import { pickPhotos, sizePhoto, takePhoto } from '@/utils/capture/photos';
import type { TypedShop } from '@/utils/account/shopForm';

/** The certificate's photo, from the camera or the library. `progress` shows its upload. */
export function CertificateField({ progress }: { progress: number | undefined }): ReactElement {
  const { t } = useTranslation('auth');
  const { field, fieldState } = useController<TypedShop, 'certPhotoUrl'>({ name: 'certPhotoUrl' });
  const invalid = useFieldMessage(fieldState.error);
  const [failure, setFailure] = useState<string>();
  const [sizing, setSizing] = useState(false);

  async function attach(choosing: Promise<string | undefined>): Promise<void> {
    try {
      const uri = await choosing;
      if (!uri) return;
      setSizing(true);
      field.onChange((await sizePhoto(uri, 'certificate')).uri);
      setFailure(undefined);
    } catch (error) {
      setFailure(errorMessage(error));
    } finally {
      setSizing(false);
    }
  }

  return (
    <Field label={t('certificate.label')} hint={t('certificate.hint')} error={failure ?? invalid}>
      {sizing && <Spinner />}
      {field.value && !sizing ? (
        <Photo url={field.value} label={t('certificate.label')} className="mb-1 h-48 rounded-xl bg-ink/10" />
      ) : null}
      {progress !== undefined && <ProgressBar value={progress} label={t('uploading')} />}
      <View className="flex-row gap-2">
        <Button
          label={t('certificate.camera')}
          icon="camera-outline"
          variant="secondary"
          className="shrink grow"
          onPress={() => attach(takePhoto())}
        />
        <Button
          label={t('certificate.library')}
          icon="images-outline"
          variant="secondary"
          className="shrink grow"
          onPress={() => attach(pickPhotos().then(([uri]) => uri))}
        />
      </View>
    </Field>
  );
}
