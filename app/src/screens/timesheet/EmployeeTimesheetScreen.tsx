import { getTimesheet } from '@paband/core/api/timesheet';
import { localDate } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/layout/Page';
import { useMayDecide } from '../../components/punches/useMayDecide';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { ScreenParams } from '../../navigation/model';
import { trueNow } from '../../services/punching/punch-flow';
import { addressDate } from './address-date';
import { PeriodView } from './PeriodView';

export function EmployeeTimesheetScreen({
  id,
  date,
  period,
}: ScreenParams['EmployeeTimesheet']): ReactElement {
  const { t } = useTranslation('timesheet');
  const decides = useMayDecide(id);
  const today = localDate(trueNow());
  const periodOf = addressDate(period ?? date) ?? today;
  const query = useApiQuery(getTimesheet, { query: { employeeId: id, periodOf } });
  return (
    <Page
      width="full"
      title={query.data?.employeeName}
      subtitle={query.data && t(decides ? 'enterHint' : 'title')}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {timesheet => (
          <PeriodView
            timesheet={timesheet}
            employeeId={id}
            decides={decides}
            today={today}
            periodOf={periodOf}
            date={date}
          />
        )}
      </QueryView>
    </Page>
  );
}
