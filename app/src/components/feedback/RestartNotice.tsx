import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { usePreferences } from '../../services/preferences/preferences';
import { Banner } from './Banner';

/** Shown on a phone whose layout still runs the way of the language it started in. */
export function RestartNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { rtl } = useTheme();
  const wantsRtl = usePreferences(({ language }) => language === 'ur');
  return rtl === wantsRtl ? null : (
    <Banner title={t('restart.title')} message={t('restart.message')} />
  );
}
