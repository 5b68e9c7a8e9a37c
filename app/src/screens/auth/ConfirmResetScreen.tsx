import { confirmReset } from '@paband/core/api/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layout/Page';
import { CodeAndPasswordForm } from './CodeAndPasswordForm';
import { Introduction } from './Introduction';

export function ConfirmResetScreen(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Page width="narrow">
      <Introduction icon={KeyRound} text={t('reset.intro')} />
      <CodeAndPasswordForm endpoint={confirmReset} codeLabel={t('reset.code')} />
    </Page>
  );
}
