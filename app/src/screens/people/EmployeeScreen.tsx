import { getEmployee } from '@paband/core/api/employees';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderAction } from '../../components/buttons/HeaderAction';
import { QueryView } from '../../components/feedback/QueryView';
import { Grid } from '../../components/layout/Grid';
import { Page } from '../../components/layout/Page';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAudiences } from '../../navigation/audience';
import { go } from '../../navigation/go';
import type { ScreenParams } from '../../navigation/model';
import { AccessActions } from './AccessActions';
import { ClockingActions } from './ClockingActions';
import { EmployeeDetails } from './EmployeeDetails';

export function EmployeeScreen({ id }: ScreenParams['Employee']): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const isAdmin = useAudiences().includes('admin');
  const stored = useApiQuery(getEmployee, { params: { id } });
  const edit = (
    <HeaderAction
      icon={Pencil}
      label={t('common:action.edit')}
      onPress={() => go.to('EditEmployee', { id })}
    />
  );
  return (
    <Page
      width="full"
      title={stored.data?.name}
      subtitle={stored.data?.code}
      actions={isAdmin && stored.data && edit}
      onRefresh={stored.refetch}
    >
      <QueryView query={stored}>
        {employee => (
          <Grid minWidth={360} gap="xl">
            <EmployeeDetails employee={employee} />
            <Stack>
              {isAdmin && employee.status === 'active' && <ClockingActions employee={employee} />}
              <Section title={t('detail.records')}>
                <ListCard>
                  <ListRow
                    icon={CalendarDays}
                    title={t('detail.timesheet')}
                    onPress={() => go.to('EmployeeTimesheet', { id })}
                  />
                  <ListRow
                    icon={CalendarClock}
                    title={t('detail.shifts')}
                    onPress={() => go.to('EmployeeSchedule', { id })}
                  />
                </ListCard>
              </Section>
              {isAdmin && <AccessActions employee={employee} />}
            </Stack>
          </Grid>
        )}
      </QueryView>
    </Page>
  );
}
