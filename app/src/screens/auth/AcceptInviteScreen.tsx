import { acceptInvite } from '@paband/core/api/auth';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '../../components/layout/Page';
import { CodeAndPasswordForm } from './CodeAndPasswordForm';
import { Introduction } from './Introduction';

export function AcceptInviteScreen(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <Page width="narrow">
      <Introduction icon={Ticket} text={t('invite.intro')} />
      <CodeAndPasswordForm endpoint={acceptInvite} codeLabel={t('invite.code')} />
    </Page>
  );
}
