import { getTimesheet } from '@paband/core/api/timesheet';
import { localDate, MINUTE } from '@paband/core/time/dates';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/layout/Page';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useOwnRecord } from '../../hooks/useOwnRecord';
import { go } from '../../navigation/go';
import type { ScreenParams } from '../../navigation/model';
import type { OwnRecord } from '../../services/punching/own-record';
import { trueNow } from '../../services/punching/punch-flow';
import { addressDate } from './address-date';
import { latestWorkDay, periodOnDevice, withUnsentRequests } from './own-timesheet';
import { PeriodView } from './PeriodView';

/** The current period comes from the device, so it needs no signal. Earlier ones are fetched. */
export function TimesheetScreen({
  date,
  period,
}: NonNullable<ScreenParams['Timesheet']>): ReactElement {
  const { t } = useTranslation('timesheet');
  const own = useOwnRecord(useIsFocused() && MINUTE);
  const now = trueNow();
  const today = localDate(now);
  const latest = latestWorkDay(own.data, today);
  const periodOf = addressDate(period ?? date) ?? latest;
  const isEarlier = !!own.data && periodOf < own.data.period.from;
  const earlier = useApiQuery(getTimesheet, { query: { periodOf } }, { enabled: isEarlier });
  const refresh = isEarlier ? earlier.refetch : own.refetch;
  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  function periodFrom(record: OwnRecord): ReactElement {
    const view = { employeeId: record.employee.id, decides: false, today, latest, periodOf, date };
    if (!isEarlier)
      return <PeriodView {...view} timesheet={periodOnDevice(record, periodOf, now)} />;
    return (
      <QueryView query={earlier}>
        {timesheet => <PeriodView {...view} timesheet={withUnsentRequests(timesheet, record)} />}
      </QueryView>
    );
  }

  return (
    <Page
      width="full"
      onRefresh={refresh}
      actions={
        isEarlier && (
          <Button
            variant="link"
            label={t('current')}
            onPress={() => go.setParams({ date: undefined, period: undefined })}
          />
        )
      }
    >
      <QueryView query={own}>{periodFrom}</QueryView>
    </Page>
  );
}
