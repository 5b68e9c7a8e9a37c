import type { Punch } from '@paband/core/api/punches';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { toast } from '../../components/feedback/toast';
import { rejectionText } from '../../components/punches/words';
import { requestedTimeOf } from '../../services/punching/punch-flow';
import { deviceQueue, useQueue } from '../../services/queue/device-queue';
import { isTurnedAway } from '../../services/queue/entries';
import { useCorrectionRequest } from '../clock/useCorrectionRequest';

/** Turns one of the viewer's own rejected punches into a correction request, with one tap. */
export function RescueButton({ punch }: { punch: Punch }): ReactElement | null {
  const { t } = useTranslation('timesheet');
  const { id, type, reason } = punch;
  const unstored = useQueue(({ entries }) =>
    entries.some(entry => entry.id === id && isTurnedAway(entry)),
  );
  const { file, filing } = useCorrectionRequest(() => {
    if (unstored) deviceQueue().dismiss(id).catch(toast.failure);
  });
  if (reason === 'period_locked') return null;
  const request = {
    ...requestedTimeOf(punch),
    requestedType: type,
    reason: rejectionText(reason),
    replacesPunchId: unstored ? null : id,
  };
  return (
    <Button
      compact
      variant="secondary"
      label={t('punch.rescue')}
      loading={filing}
      onPress={() => file(request)}
    />
  );
}
