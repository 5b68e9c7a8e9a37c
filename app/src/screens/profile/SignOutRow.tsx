import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { ListRow } from '../../components/lists/ListRow';
import { confirm } from '../../components/modals/ask';
import { leaveAccount } from '../../services/account/leave-account';
import { useWaitingCount } from '../../services/queue/device-queue';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('profile');
  const count = useWaitingCount();

  async function askAndLeave(): Promise<void> {
    const wording =
      count > 0
        ? {
            title: t('signOut.unsent', { count }),
            message: t('signOut.unsentMessage'),
            confirmLabel: t('signOut.anyway'),
            cancelLabel: t('signOut.stay'),
          }
        : {
            title: t('signOut.question'),
            message: t('signOut.message'),
            confirmLabel: t('signOut.title'),
          };
    if (await confirm({ ...wording, danger: true })) await leaveAccount();
  }

  return (
    <ListRow
      danger
      icon={LogOut}
      title={t('signOut.title')}
      onPress={() => void askAndLeave().catch(toast.failure)}
    />
  );
}
