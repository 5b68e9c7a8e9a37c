import type { BoardFilter } from '@paband/core/api/board';
import { addDays, type LocalDate } from '@paband/core/time/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { DateTimeBox } from '../../components/inputs/DateTimeBox';
import { Grid } from '../../components/layout/Grid';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { LocationFilter } from '../../components/people/LocationFilter';
import { go } from '../../navigation/go';
import { EmployeeFilter } from './EmployeeFilter';

export function BoardFilters({
  filter,
  today,
}: {
  filter: BoardFilter;
  today: LocalDate;
}): ReactElement {
  const { t } = useTranslation();
  const { date = today, employeeId, locationId } = filter;
  const show = (day: LocalDate | null): void =>
    go.setParams({ date: day && day !== today ? day : undefined });
  return (
    <Grid minWidth={260} gap="sm">
      <Row gap="none">
        <IconButton
          icon={ChevronLeft}
          directional
          label={t('action.previous')}
          onPress={() => show(addDays(date, -1))}
        />
        <Stack grow>
          <DateTimeBox hideLabel mode="date" label={t('term.date')} value={date} onChange={show} />
        </Stack>
        <IconButton
          icon={ChevronRight}
          directional
          label={t('action.next')}
          disabled={date >= today}
          onPress={() => show(addDays(date, 1))}
        />
      </Row>
      <EmployeeFilter value={employeeId} />
      <LocationFilter value={locationId} onChange={id => go.setParams({ locationId: id })} />
    </Grid>
  );
}
