import { getCompany } from '@paband/core/api/company';
import type { PunchDetail } from '@paband/core/api/punches';
import { PASS_MARKS, scorePasses } from '@paband/core/attendance/verification';
import type { BiometricKind } from '@paband/core/attendance/vocabulary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatDateTimeAt, formatDistance } from '../../i18n/format';
import { Card } from '../cards/Card';
import { Stack } from '../layout/Stack';
import { KeyValue } from '../lists/KeyValue';
import { FenceMap } from '../maps/FenceMap';

const MAP_HEIGHT = 160;

interface Props {
  punch: PunchDetail;
}

export function Score({
  kind,
  score,
}: {
  kind: BiometricKind;
  score: number | null;
}): ReactElement | null {
  const { t } = useTranslation('review');
  if (score === null) return null;
  const passes = scorePasses(kind, score);
  // Rounding must not lift a near miss to the pass mark.
  const shown = passes ? score : Math.min(score, PASS_MARKS[kind] - 0.01);
  return (
    <KeyValue
      label={t(`sheet.score.${kind}`)}
      hint={t('sheet.passMark', { mark: PASS_MARKS[kind].toFixed(2) })}
      tone={passes ? 'success' : 'danger'}
      value={shown.toFixed(2)}
    />
  );
}

export function Place({ punch }: Props): ReactElement | null {
  const { t } = useTranslation('review');
  const mapEnabled = useApiQuery(getCompany).data?.mapEnabled ?? false;
  const { lat, lng, accuracyM, distanceM, location } = punch;
  if (lat === null || lng === null || distanceM === null) return null;
  return (
    <Card padding="none" gap="none" style={{ overflow: 'hidden' }}>
      <FenceMap
        mapEnabled={mapEnabled}
        fence={location}
        point={{ lat, lng, accuracyM }}
        height={MAP_HEIGHT}
      />
      <Stack padding="md">
        <KeyValue
          label={t(punch.insideGeofence ? 'sheet.inside' : 'sheet.outside', {
            name: location.name,
          })}
          hint={
            accuracyM ? t('sheet.accuracy', { accuracy: formatDistance(accuracyM) }) : undefined
          }
          value={t('sheet.distance', { distance: formatDistance(distanceM) })}
        />
      </Stack>
    </Card>
  );
}

/** Where a punch came from, when it arrived, and who has decided on it. */
export function History({ punch }: Props): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const entered = punch.source === 'correction';
  const lines = [
    ['source', t(`common:punchSource.${punch.source}`)],
    ['kiosk', punch.deviceName],
    ['platform', punch.platform && t(`common:platform.${punch.platform}`)],
    ['deviceTime', punch.deviceAt && formatDateTimeAt(punch.deviceAt)],
    [entered ? 'enteredAt' : 'arrived', formatDateTimeAt(punch.receivedAt)],
    ['enteredBy', punch.enteredByName],
    ['note', punch.note],
    [punch.review === 'voided' ? 'voidedBy' : 'acceptedBy', punch.reviewerName],
    ['decidedAt', punch.reviewedAt && formatDateTimeAt(punch.reviewedAt)],
    ['reviewNote', punch.reviewNote],
  ] as const;
  return (
    <Stack gap="sm">
      {lines.map(
        ([name, value]) =>
          !!value && <KeyValue key={name} label={t(`sheet.history.${name}`)} value={value} />,
      )}
    </Stack>
  );
}
