import type { DayFigures } from '@paband/core/api/day-figures';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/layout/Stack';
import { KeyValue } from '../../components/lists/KeyValue';
import { formatDuration } from '../../i18n/format';

/** Worked time is given in minutes too, which is what a payslip counts in. */
export function DayTotals({
  day: { workedMin, lateMin, otMin, open },
}: {
  day: DayFigures;
}): ReactElement {
  const { t } = useTranslation(['timesheet', 'common']);
  const duration = formatDuration(workedMin);
  return (
    <Stack gap="xs">
      <KeyValue
        label={t('common:term.worked')}
        hint={open ? t('day.addedAtOut') : undefined}
        value={workedMin < 60 ? duration : t('day.inMinutes', { duration, minutes: workedMin })}
      />
      {lateMin > 0 && (
        <KeyValue tone="warning" label={t('common:term.late')} value={formatDuration(lateMin)} />
      )}
      {otMin > 0 && (
        <KeyValue tone="success" label={t('common:term.overtime')} value={formatDuration(otMin)} />
      )}
    </Stack>
  );
}
