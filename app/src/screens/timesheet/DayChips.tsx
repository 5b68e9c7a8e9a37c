import type { DayFigures } from '@paband/core/api/day-figures';
import type { TimesheetDay } from '@paband/core/api/timesheet';
import { isTurnedDown } from '@paband/core/attendance/review';
import { REQUEST_STATUSES } from '@paband/core/attendance/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/cards/Chip';
import { Row } from '../../components/layout/Row';
import { formatDuration } from '../../i18n/format';
import { DAY_STATUS_TONES, REQUEST_STATUS_TONES } from '../../themes/tones';

interface Props {
  day: DayFigures & Partial<TimesheetDay>;
  /** Adds late and overtime, where no column holds them. */
  minutes?: boolean;
  /** Adds why a manager should look at the day. */
  checks?: boolean;
}

function StatusChip({ day: { status, open, leavePaid } }: Props): ReactElement {
  const { t } = useTranslation(['timesheet', 'common']);
  const leave = t(leavePaid ? 'day.paidLeave' : 'day.unpaidLeave');
  const label = status === 'leave' ? leave : t(`common:dayStatus.${status}`);
  return (
    <Chip
      tone={DAY_STATUS_TONES[status]}
      label={open && status === 'present' ? t('day.open') : label}
    />
  );
}

export function DayChips({ day, minutes, checks }: Props): ReactElement {
  const { t } = useTranslation(['timesheet', 'common']);
  const { lateMin, otMin, punches = [], corrections = [] } = day;
  const toCheck = checks && !day.confirmed && !day.locked ? day.checks : [];
  const failed = punches.some(
    ({ verifyResult, review }) => verifyResult === 'failed' && review === 'needed',
  );
  return (
    <Row wrap gap="xs" style={{ flexShrink: 1 }}>
      <StatusChip day={day} />
      {minutes && lateMin > 0 && (
        <Chip tone="warning" label={t('day.late', { duration: formatDuration(lateMin) })} />
      )}
      {minutes && otMin > 0 && (
        <Chip tone="success" label={t('day.overtime', { duration: formatDuration(otMin) })} />
      )}
      {toCheck
        .filter(check => check !== 'incomplete')
        .map(check => (
          <Chip key={check} tone="warning" label={t(`common:dayCheck.${check}`)} />
        ))}
      {checks && day.confirmed && <Chip label={t('day.confirmed')} />}
      {punches.some(({ syncState }) => syncState === 'pending') && (
        <Chip tone="warning" label={t('common:syncState.pending')} />
      )}
      {failed && <Chip tone="danger" label={t('day.failedPunch')} />}
      {punches.some(isTurnedDown) && <Chip tone="danger" label={t('day.rejectedPunch')} />}
      {REQUEST_STATUSES.filter(status => corrections.some(each => each.status === status)).map(
        status => (
          <Chip key={status} tone={REQUEST_STATUS_TONES[status]} label={t(`request.${status}`)} />
        ),
      )}
    </Row>
  );
}
