import { acceptInvite } from '@paband/core/api/auth';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeAndPasswordForm } from './CodeAndPasswordForm';
import { Introduction } from './Introduction';
import { WelcomePage } from './WelcomePage';

export function AcceptInviteScreen(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <WelcomePage>
      <Introduction icon={Ticket} text={t('invite.intro')} />
      <CodeAndPasswordForm endpoint={acceptInvite} codeLabel={t('invite.code')} />
    </WelcomePage>
  );
}
