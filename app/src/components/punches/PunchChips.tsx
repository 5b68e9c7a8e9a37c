import type { Punch } from '@paband/core/api/punches';
import { isTurnedDown } from '@paband/core/attendance/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VERIFY_RESULT_TONES } from '../../themes/tones';
import { Chip } from '../cards/Chip';
import { TONE_ICONS } from '../feedback/tone-icons';
import { Row } from '../layout/Row';
import { useMayDecide } from './useMayDecide';
import { rejectionText } from './words';

/** Whether a punch counts, how its check went, and its flags. Settled doubts turn grey. */
export function PunchChips({ punch }: { punch: Punch }): ReactElement | null {
  const { t } = useTranslation(['common', 'timesheet']);
  const { syncState, reason, verifyResult, review } = punch;
  const decides = useMayDecide(punch.employeeId);
  // Telling people which of their photos looked printed would teach a cheat.
  const flags = punch.flags.filter(
    flag => flag !== reason && (decides || flag !== 'possible_spoof'),
  );
  const decided = review === 'accepted' || review === 'voided';
  const checked = verifyResult === 'passed' || verifyResult === 'failed';
  if (syncState === 'synced' && !decided && !checked && flags.length === 0) return null;
  return (
    <Row wrap gap="xs" style={{ flexShrink: 1 }}>
      {syncState === 'pending' && <Chip tone="warning" label={t('syncState.pending')} />}
      {isTurnedDown(punch) && <Chip tone="danger" label={rejectionText(reason)} />}
      {reason === 'duplicate' && <Chip label={t('timesheet:punch.duplicate')} />}
      {checked && (
        <Chip
          tone={decided ? 'muted' : VERIFY_RESULT_TONES[verifyResult]}
          icon={TONE_ICONS[VERIFY_RESULT_TONES[verifyResult]]}
          label={t(`verifyResult.${verifyResult}`)}
        />
      )}
      {flags.map(flag => (
        <Chip key={flag} tone={decided ? 'muted' : 'warning'} label={t(`punchFlag.${flag}`)} />
      ))}
      {decided && (
        <Chip
          tone={review === 'accepted' ? 'success' : 'muted'}
          label={t(`reviewState.${review}`)}
        />
      )}
    </Row>
  );
}
