import type { Schedule } from '@paband/core/api/schedules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '../../../components/inputs/SearchBox';
import { Select } from '../../../components/inputs/Select';
import { Grid } from '../../../components/layout/Grid';
import { LocationFilter } from '../../../components/people/LocationFilter';
import { useLocationChoices } from '../../../hooks/useLocationChoices';
import { go } from '../../../navigation/go';

interface Props {
  schedules: readonly Schedule[];
  scheduleId?: string;
  locationId?: string;
  onSearch: (text: string | undefined) => void;
}

export function RosterFilters({
  schedules,
  scheduleId,
  locationId,
  onSearch,
}: Props): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const locations = useLocationChoices();
  return (
    <Grid minWidth={150}>
      <SearchBox label={t('roster.search')} onSearch={text => onSearch(text || undefined)} />
      {schedules.length > 1 && (
        <Select
          hideLabel
          label={t('common:term.schedule')}
          emptyLabel={t('roster.allSchedules')}
          options={schedules.map(({ id, name }) => ({ value: id, label: name }))}
          value={scheduleId}
          onChange={id => go.setParams({ scheduleId: id ?? undefined })}
        />
      )}
      {locations.length > 0 && (
        <LocationFilter value={locationId} onChange={id => go.setParams({ locationId: id })} />
      )}
    </Grid>
  );
}
