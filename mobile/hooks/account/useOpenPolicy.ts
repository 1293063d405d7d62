import type { PolicyPage } from '@flower/domain/policies';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { showToast } from '@/store/toast';
import { API_URL } from '@/utils/api/address';

export function useOpenPolicy(): (page: PolicyPage) => void {
  const { t } = useTranslation('auth');
  const language = useLanguage();
  return (page) =>
    void Linking.openURL(`${API_URL}/${page}?lang=${language}`).catch(() => showToast(t('policies.notOpened'), 'bad'));
}
