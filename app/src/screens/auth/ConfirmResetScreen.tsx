import { confirmReset } from '@paband/core/api/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeAndPasswordForm } from './CodeAndPasswordForm';
import { Introduction } from './Introduction';
import { WelcomePage } from './WelcomePage';

export function ConfirmResetScreen(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <WelcomePage>
      <Introduction icon={KeyRound} text={t('reset.intro')} />
      <CodeAndPasswordForm endpoint={confirmReset} codeLabel={t('reset.code')} />
    </WelcomePage>
  );
}
