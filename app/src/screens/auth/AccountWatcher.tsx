import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { Dialog } from '../../components/modals/Dialog';
import { leaveAccount } from '../../services/account/leave-account';
import { useAccountStanding } from '../../services/account/useAccountStanding';
import { useWaitingCount } from '../../services/queue/device-queue';

/** Tells a leaver why nothing works. They stay signed in, so that their last punches are sent. */
export function AccountWatcher(): ReactElement {
  const { t } = useTranslation(['auth', 'profile']);
  const { closed, checkAgain } = useAccountStanding();
  const count = useWaitingCount();
  return (
    <Dialog
      open={closed}
      title={t('closed.title')}
      message={t('closed.message')}
      onClose={checkAgain}
    >
      {count > 0 && (
        <Banner
          tone="warning"
          title={t('profile:signOut.unsent', { count })}
          message={t('closed.stay')}
        />
      )}
      <Button compact variant="secondary" label={t('closed.checkAgain')} onPress={checkAgain} />
      <Button
        compact
        variant="danger"
        label={t(count > 0 ? 'profile:signOut.anyway' : 'profile:signOut.title')}
        onPress={() => void leaveAccount().catch(toast.failure)}
      />
    </Dialog>
  );
}
