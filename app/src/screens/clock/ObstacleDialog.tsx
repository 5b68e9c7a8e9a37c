import { workDayOf } from '@paband/core/attendance/clock';
import { toIso } from '@paband/core/time/dates';
import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Dialog } from '../../components/modals/Dialog';
import { DialogChoice } from '../../components/modals/DialogChoice';
import { LocationNotice } from '../../components/permissions/LocationNotice';
import { formatDistance, formatTimeAt } from '../../i18n/format';
import type { Obstacle } from '../../services/punching/obstacle';
import type { OwnRecord } from '../../services/punching/own-record';
import {
  abandonPunch,
  retryPunch,
  saveAnyway,
  trueTimeOf,
} from '../../services/punching/punch-flow';
import type { PunchDraft } from '../../services/queue/entries';
import { useCorrectionRequest } from './useCorrectionRequest';

interface Props {
  record: OwnRecord;
  draft: PunchDraft;
  obstacle: Obstacle;
}

export function ObstacleDialog({ record, draft, obstacle }: Props): ReactElement {
  const { t } = useTranslation(['clock', 'common']);
  const { file } = useCorrectionRequest(abandonPunch);
  const { reason, problem, passable } = obstacle;
  const { id, type } = draft.punch;
  const at = trueTimeOf(draft);
  const figures = {
    name: record.location.name,
    distance: formatDistance(obstacle.outsideByM ?? 0),
    accuracy: formatDistance(obstacle.accuracyM ?? 0),
  };

  function request(): void {
    file({
      date: workDayOf(record.calendar, record.sequence, { id, type, at }),
      requestedType: type,
      requestedAt: toIso(at),
      reason: t(`obstacle.${reason}.reason`, figures),
    });
  }

  return (
    <Dialog
      open
      title={t(`obstacle.${reason}.title`)}
      message={t(passable ? 'obstacle.passable' : `obstacle.${reason}.message`, figures)}
      onClose={abandonPunch}
    >
      {problem ? (
        <LocationNotice problem={problem} onRetry={retryPunch} />
      ) : (
        obstacle.accuracyM !== undefined && (
          <Button compact icon={RotateCw} label={t('common:action.retry')} onPress={retryPunch} />
        )
      )}
      {passable ? (
        <DialogChoice
          icon={Flag}
          label={t('obstacle.save')}
          consequence={t('obstacle.saveLeadsTo')}
          onPress={saveAnyway}
        />
      ) : (
        <DialogChoice
          icon={Send}
          label={t('request.action')}
          consequence={t('request.leadsTo', {
            type: t(`common:punchType.${type}`),
            time: formatTimeAt(at),
          })}
          onPress={request}
        />
      )}
      <Button variant="link" label={t('common:action.cancel')} onPress={abandonPunch} />
    </Dialog>
  );
}
