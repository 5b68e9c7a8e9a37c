import type { Leave, LeaveStatus } from '@paband/core/api/leaves';
import { datesIn } from '@paband/core/time/dates';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/cards/Card';
import { Chip } from '../../../components/cards/Chip';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { Text } from '../../../components/texts/Text';
import { formatDateRange } from '../../../i18n/format';
import type { Tone } from '../../../themes/colors';
import { REQUEST_STATUS_TONES } from '../../../themes/tones';

const TONES: Record<LeaveStatus, Tone> = {
  ...REQUEST_STATUS_TONES,
  withdrawn: 'muted',
  cancelled: 'muted',
};

interface Props {
  leave: Leave;
  showName: boolean;
  children: ReactNode;
}

export function LeaveCard({ leave, showName, children }: Props): ReactElement {
  const { t } = useTranslation('schedules');
  const { status, paid, reason, reviewNote } = leave;
  const dates = formatDateRange(leave);
  const length = t('days', { count: datesIn(leave).length });
  const pay =
    status === 'approved'
      ? t(paid ? 'leave.paid' : 'leave.unpaid')
      : status === 'pending' && t(paid ? 'leave.asksPaid' : 'leave.asksUnpaid');
  return (
    <Card stripe={TONES[status]}>
      <Stack gap="none">
        <Row align="start">
          <Stack grow>
            <Text variant="heading">{showName ? leave.employeeName : dates}</Text>
          </Stack>
          <Chip tone={TONES[status]} label={t(`leave.status.${status}`)} />
        </Row>
        {showName && <Text variant="label">{dates}</Text>}
        <Text color="muted">{[length, pay].filter(Boolean).join(' · ')}</Text>
      </Stack>
      {!!reason && <Text>{reason}</Text>}
      {!!reviewNote && <Text weight="medium">{t('leave.answer', { note: reviewNote })}</Text>}
      {children}
    </Card>
  );
}
