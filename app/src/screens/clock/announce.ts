import { judgePhonePlace } from '@paband/core/attendance/geofence';
import type { PunchFlag } from '@paband/core/attendance/vocabulary';
import { toast } from '../../components/feedback/toast';
import { rejectionText } from '../../components/punches/words';
import { errorText } from '../../i18n/error-text';
import { formatTimeAt } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';
import { currentRecord, type PunchStep, trueTimeOf } from '../../services/punching/punch-flow';
import { countingIfApproved } from '../../services/punching/standing';
import type { PunchOutcome } from '../../services/punching/submit-punch';
import type { PunchDraft } from '../../services/queue/entries';

const t = i18n.getFixedT(null, 'clock');

function expectedFlags({ punch }: PunchDraft): PunchFlag[] {
  const { lat, lng } = punch;
  const record = currentRecord();
  const fix = typeof lat === 'number' && typeof lng === 'number' ? { ...punch, lat, lng } : null;
  return record ? judgePhonePlace(fix, record.location, record.employee.fieldWorker).flags : [];
}

/** A hint of spoofing is for the manager: it would teach a cheat, and alarm an honest worker. */
function withFlags(message: string, flags: PunchFlag[]): string {
  const flag = flags.find(each => each !== 'possible_spoof');
  return flag
    ? `${message} ${t('result.flagged', { flag: i18n.t(`punchFlag.${flag}`) })}`
    : message;
}

function awaitsApproval({ punch }: PunchDraft): boolean {
  const record = currentRecord();
  const hasRequests = record?.corrections.some(({ status }) => status === 'pending');
  return !!record && !!hasRequests && countingIfApproved(record).includes(punch.id);
}

function announceOutcome(draft: PunchDraft, outcome: PunchOutcome): void {
  const title = t(`result.done.${draft.punch.type}`, { time: formatTimeAt(trueTimeOf(draft)) });
  switch (outcome.status) {
    case 'synced':
      return toast.success(title, withFlags(t('result.synced'), outcome.result.flags));
    case 'queued':
      return toast.success(title, withFlags(t('result.queued'), expectedFlags(draft)));
    case 'failed':
      return toast.danger(t('result.failedTitle'), t('result.failed'));
    case 'rejected':
      if (awaitsApproval(draft)) return toast.warning(title, t('result.awaitsApproval'));
      return toast.danger(rejectionText(outcome.result.reason), t('result.rejected'));
    case 'expired':
      return toast.warning(t('result.notSaved'), t('result.expired'));
    case 'not_saved':
      return toast.danger(t('result.notSaved'), errorText(outcome.error));
    case 'cancelled':
      return;
  }
}

export function announce(step: PunchStep): void {
  if (step.name === 'done') announceOutcome(step.draft, step.outcome);
  if (step.name === 'outdated') toast.warning(t('result.outdatedTitle'), t('result.outdated'));
}
