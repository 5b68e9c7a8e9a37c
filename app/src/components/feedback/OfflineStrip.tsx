import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { Banner } from './Banner';

export function OfflineStrip(): ReactElement | null {
  const { t } = useTranslation();
  return useOnline() ? null : (
    <Banner tone="warning" icon={WifiOff} message={t('state.offlineStrip')} />
  );
}
