import type { Stint } from '@paband/core/attendance/stints';
import { shiftOn } from '@paband/core/schedules/shifts';
import { localDate, type Instant } from '@paband/core/time/dates';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { DateTimeBox } from '../../components/inputs/DateTimeBox';
import { Dialog } from '../../components/modals/Dialog';
import { DialogChoice } from '../../components/modals/DialogChoice';
import { formatDateTimeAt, formatDay, formatTimeAt } from '../../i18n/format';
import { closingRequests, instantAfter, stillOnDutyRequests } from '../../services/punching/lapse';
import type { CorrectionRequest } from '../../services/punching/submit-correction';
import { useCorrectionRequest } from './useCorrectionRequest';
import type { Moment } from './useStanding';

interface Props extends Moment {
  stint: Stint;
  onClose: () => void;
}

interface OtherTimeProps {
  stint: Stint;
  closingAt: (at: Instant) => CorrectionRequest[];
  onFiled: () => void;
}

function OtherTime({ stint, closingAt, onFiled }: OtherTimeProps): ReactElement {
  const { t } = useTranslation('clock');
  const { file, filing } = useCorrectionRequest(onFiled);
  const [time, setTime] = useState<string | null>(null);
  const [tried, setTried] = useState(false);
  const at = time ? instantAfter(stint, time) : null;
  const requests = at === null ? [] : closingAt(at);
  const fault =
    at === null
      ? t('lapse.timeMissing')
      : t('lapse.timeImpossible', { when: formatDateTimeAt(at) });
  return (
    <>
      <DateTimeBox
        mode="time"
        label={t('lapse.leftAt')}
        value={time}
        onChange={setTime}
        hint={at === null ? undefined : formatDateTimeAt(at)}
        error={tried && requests.length === 0 ? fault : undefined}
      />
      <Button
        compact
        label={t('request.action')}
        loading={filing}
        onPress={() => (requests.length > 0 ? file(...requests) : setTried(true))}
      />
    </>
  );
}

export function LapseDialog({ record, now, stint, onClose }: Props): ReactElement {
  const { t } = useTranslation('clock');
  const { file } = useCorrectionRequest(onClose);
  const [picking, setPicking] = useState(false);
  const closingAt = (at: Instant): CorrectionRequest[] =>
    closingRequests(record, stint, { at, now, reason: t('lapse.forgotReason') });
  const { endsAt } = shiftOn(record.calendar, stint.workDay);
  const atShiftEnd = closingAt(endsAt);
  const onDuty = stillOnDutyRequests(record, stint, now, t('lapse.onDutyReason'));
  const move = onDuty.find(({ replacesPunchId }) => replacesPunchId);

  const choices = (
    <>
      {atShiftEnd.length > 0 && (
        <DialogChoice
          icon={CalendarCheck}
          label={t('lapse.shiftEnd')}
          consequence={t('lapse.shiftEndLeadsTo', { time: formatTimeAt(endsAt) })}
          onPress={() => file(...atShiftEnd)}
        />
      )}
      <DialogChoice
        icon={Clock}
        label={t('lapse.otherTime')}
        consequence={t('lapse.otherTimeLeadsTo')}
        onPress={() => setPicking(true)}
      />
      {onDuty.length > 0 && (
        <DialogChoice
          icon={Briefcase}
          label={t('lapse.onDuty')}
          consequence={
            move ? t('lapse.moveLeadsTo', { day: formatDay(move.date) }) : t('lapse.onDutyLeadsTo')
          }
          onPress={() => file(...onDuty)}
        />
      )}
    </>
  );

  return (
    <Dialog
      open
      title={t('lapse.title')}
      message={t('lapse.message', {
        day: formatDay(localDate(stint.inAt)),
        time: formatTimeAt(stint.inAt),
      })}
      onClose={onClose}
    >
      {picking ? <OtherTime stint={stint} closingAt={closingAt} onFiled={onClose} /> : choices}
      <Button variant="link" label={t('lapse.later')} onPress={onClose} />
    </Dialog>
  );
}
