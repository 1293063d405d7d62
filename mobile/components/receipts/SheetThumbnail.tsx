import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Photo } from '@/components/ui/Photo';

interface Props {
  url: string;
  /** Clockwise. */
  degrees?: number;
  /** Gives it a square box, which a turn leaves in place. */
  className: string;
}

/** A receipt's sheet in small, the way up that the operator read it. */
export function SheetThumbnail({ url, degrees, className }: Props): ReactElement {
  const { t } = useTranslation('receipts');
  const style = degrees ? { transform: [{ rotate: `${degrees}deg` }] } : undefined;
  return <Photo thumbnail label={t('photo.label')} {...{ url, className, style }} />;
}
