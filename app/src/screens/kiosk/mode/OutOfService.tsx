import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { toast } from '../../../components/feedback/toast';
import { Page } from '../../../components/layout/Page';
import { leaveKioskMode } from '../../../services/kiosk/pairings';
import { PendingPill } from '../../clock/PendingPill';

interface Props {
  revoked: boolean;
  error: unknown;
  onRetry: () => void;
}

/** A kiosk without badges takes no punches, so leaving it needs no PIN. */
export function OutOfService({ revoked, error, onRetry }: Props): ReactElement {
  const { t } = useTranslation('kiosk');
  const leave = (): void => void leaveKioskMode().catch(toast.failure);
  return (
    <Page
      width="narrow"
      actions={<PendingPill />}
      footer={<Button variant="secondary" label={t('menu.leave')} onPress={leave} />}
    >
      {revoked ? (
        <EmptyState
          icon={Unplug}
          tone="warning"
          title={t('mode.revokedTitle')}
          message={t('mode.revoked')}
        />
      ) : (
        <ErrorState error={error} onRetry={onRetry} />
      )}
    </Page>
  );
}
