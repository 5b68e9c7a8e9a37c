import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Segmented } from '../../components/inputs/Segmented';
import { Grid } from '../../components/layout/Grid';
import { Page } from '../../components/layout/Page';
import { formatDateRange } from '../../i18n/format';
import { go } from '../../navigation/go';
import type { ScreenParams } from '../../navigation/model';
import { addressDate } from '../timesheet/address-date';
import { DaysToCheck } from './DaysToCheck';
import { EmployeeFilter } from './EmployeeFilter';
import { PunchesInReview } from './PunchesInReview';

const NO_FILTER = { employeeId: undefined, from: undefined, to: undefined };

export function ReviewScreen({
  view,
  employeeId,
  ...range
}: NonNullable<ScreenParams['Review']>): ReactElement {
  const { t } = useTranslation('review');
  const [from, to] = [addressDate(range.from), addressDate(range.to)];
  const filter = { employeeId, from, to };
  const showsDays = view === 'days';
  return (
    <Page
      width="full"
      subtitle={from && to && formatDateRange({ from, to })}
      actions={
        Object.values(filter).some(Boolean) && (
          <Button
            variant="link"
            label={t('clearFilters')}
            onPress={() => go.setParams(NO_FILTER)}
          />
        )
      }
    >
      <Grid minWidth={280}>
        <Segmented
          label={t('queue.title')}
          options={[
            { value: 'punches', label: t('punches.title') },
            { value: 'days', label: t('days.title') },
          ]}
          value={showsDays ? 'days' : 'punches'}
          onChange={next => go.setParams({ view: next === 'days' ? next : undefined })}
        />
        <EmployeeFilter value={employeeId} />
      </Grid>
      {showsDays ? <DaysToCheck filter={filter} /> : <PunchesInReview filter={filter} />}
    </Page>
  );
}
