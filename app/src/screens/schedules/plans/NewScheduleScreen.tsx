import type { ReactElement } from 'react';
import { Page } from '../../../components/layout/Page';
import { ScheduleForm } from './ScheduleForm';

export function NewScheduleScreen(): ReactElement {
  return (
    <Page width="full">
      <ScheduleForm />
    </Page>
  );
}
