import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { SPACE } from '../../themes/theme';

export function Loading(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('state.loading')}
      size="large"
      color={colors.success}
      style={{ flexGrow: 1, padding: SPACE.xxl }}
    />
  );
}
