import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Photo } from '@/components/ui/Photo';
import type { StampedPhoto } from '@/hooks/invoices/useStampedPhoto';

export function StampedPhotoField({ photo }: { photo: StampedPhoto }): ReactElement {
  const { t } = useTranslation('collect');
  const source = { variant: 'secondary', className: 'grow', disabled: photo.isUploading } as const;
  return (
    <Field label={t('receive.photo')} error={photo.error}>
      <View className="flex-row flex-wrap items-center gap-2">
        {photo.url ? (
          <>
            <Photo thumbnail url={photo.url} label={t('stampedPhoto')} className="h-20 w-20 rounded-xl" />
            <Button variant="quiet" label={t('receive.removePhoto')} onPress={photo.remove} />
          </>
        ) : (
          <>
            <Button {...source} icon="camera-outline" label={t('receive.camera')} onPress={photo.shoot} />
            <Button {...source} icon="images-outline" label={t('receive.library')} onPress={photo.choose} />
          </>
        )}
      </View>
    </Field>
  );
}
