import { enterPunch } from '@paband/core/api/corrections';
import { getPunch, type Punch } from '@paband/core/api/punches';
import { localDate } from '@paband/core/time/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatDate, formatTimeAt } from '../../i18n/format';
import { go } from '../../navigation/go';
import { Button } from '../buttons/Button';
import { QueryView } from '../feedback/QueryView';
import { toast } from '../feedback/toast';
import { Stack } from '../layout/Stack';
import { KeyValue } from '../lists/KeyValue';
import { Sheet } from '../modals/Sheet';
import type { Amendment } from './amendment-form';
import { AmendmentForm } from './AmendmentForm';
import { PunchChips } from './PunchChips';
import { PunchDecision } from './PunchDecision';
import { History, Place, Score } from './PunchFacts';
import { PunchPhotos } from './PunchPhotos';
import { RecordingButton } from './RecordingButton';
import { useMayDecide } from './useMayDecide';

interface Props {
  punch: Punch;
  /** For a finalized day. */
  readOnly?: boolean;
  linksToDay?: boolean;
  onClose: () => void;
}

function RetimeForm({ punch, onClose }: Props): ReactElement {
  const { t } = useTranslation('timesheet');
  const enter = useApiMutation(enterPunch);
  const { employeeId, type } = punch;

  async function save(amendment: Amendment): Promise<void> {
    // Naming the work day lets it close a stint that has lapsed. A new date finds its own day.
    const sameDate = localDate(Date.parse(amendment.at)) === localDate(Date.parse(punch.at));
    const workDay = type === 'in' ? punch.pinnedDay : punch.workDay;
    await enter.mutateAsync({
      body: { ...amendment, employeeId, date: sameDate ? workDay : null },
    });
    toast.success(t('form.entered'));
    onClose();
  }

  return (
    <AmendmentForm aim={{ type, replaced: punch }} submitLabel={t('form.enter')} onSubmit={save} />
  );
}

function PunchView({ punch: listed, readOnly, linksToDay, onClose }: Props): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const detail = useApiQuery(getPunch, { params: { id: listed.id } });
  const [retiming, setRetiming] = useState(false);
  const current = detail.data ?? listed;
  const { employeeId, workDay, type, at, review, syncState } = current;
  const decidable =
    useMayDecide(employeeId) && !readOnly && review !== 'voided' && syncState !== 'pending';

  function openDay(): void {
    onClose();
    go.to('EmployeeTimesheet', { id: employeeId, date: workDay });
  }

  return (
    <>
      <Stack gap="sm">
        <KeyValue
          strong
          label={t(`common:punchType.${type}`)}
          hint={formatDate(localDate(Date.parse(at)))}
          value={formatTimeAt(at)}
        />
        <PunchChips punch={current} />
      </Stack>
      {retiming ? (
        <RetimeForm punch={current} onClose={onClose} />
      ) : (
        <QueryView query={detail}>
          {punch => (
            <>
              <PunchPhotos punch={punch} />
              <Score kind="face" score={punch.faceScore} />
              <Score kind="voice" score={punch.voiceScore} />
              {punch.hasRecording && <RecordingButton punchId={punch.id} />}
              {decidable && (
                <PunchDecision
                  punch={punch}
                  onRetime={() => setRetiming(true)}
                  onDecided={onClose}
                />
              )}
              <Place punch={punch} />
              <History punch={punch} />
              {linksToDay && <Button variant="link" label={t('sheet.openDay')} onPress={openDay} />}
            </>
          )}
        </QueryView>
      )}
    </>
  );
}

export function PunchSheet({
  punch,
  ...rest
}: Omit<Props, 'punch'> & { punch: Punch | undefined }): ReactElement {
  return (
    <Sheet open={!!punch} title={punch?.employeeName ?? ''} onClose={rest.onClose}>
      {punch && <PunchView punch={punch} {...rest} />}
    </Sheet>
  );
}
