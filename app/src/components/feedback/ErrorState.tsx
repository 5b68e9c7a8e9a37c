import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../i18n/error-text';
import { EmptyState } from './EmptyState';
import { TONE_ICONS } from './tone-icons';

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TONE_ICONS.danger}
      tone="danger"
      title={t('state.errorTitle')}
      message={errorText(error)}
      action={{ label: t('action.retry'), onPress: onRetry }}
    />
  );
}
