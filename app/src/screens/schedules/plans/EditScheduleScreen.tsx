import { getSchedule } from '@paband/core/api/schedules';
import type { ReactElement } from 'react';
import { QueryView } from '../../../components/feedback/QueryView';
import { Page } from '../../../components/layout/Page';
import { useApiQuery } from '../../../hooks/useApiQuery';
import type { ScreenParams } from '../../../navigation/model';
import { ScheduleForm } from './ScheduleForm';

export function EditScheduleScreen({ id }: ScreenParams['EditSchedule']): ReactElement {
  const schedule = useApiQuery(getSchedule, { params: { id } });
  return (
    <Page width="full">
      <QueryView query={schedule}>{data => <ScheduleForm schedule={data} />}</QueryView>
    </Page>
  );
}
