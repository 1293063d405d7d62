import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { HometaxListSheet } from './HometaxListSheet';

export function HometaxListButton(): ReactElement {
  const { t } = useTranslation('hometaxList');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="secondary" icon="git-compare-outline" label={t('title')} onPress={() => setOpen(true)} />
      {open && <HometaxListSheet onClose={() => setOpen(false)} />}
    </>
  );
}
