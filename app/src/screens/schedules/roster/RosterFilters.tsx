import type { Schedule } from '@paband/core/api/schedules';
import type { LocalDate } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '../../../components/inputs/SearchBox';
import { Select } from '../../../components/inputs/Select';
import { Row } from '../../../components/layout/Row';
import { Share } from '../../../components/layout/Share';
import { LocationFilter } from '../../../components/people/LocationFilter';
import { useLocationChoices } from '../../../hooks/useLocationChoices';
import { go } from '../../../navigation/go';
import { WeekSwitcher } from './WeekSwitcher';

interface Props {
  monday: LocalDate;
  schedules: readonly Schedule[];
  scheduleId?: string;
  locationId?: string;
  onSearch: (text: string | undefined) => void;
}

export function RosterFilters({
  monday,
  schedules,
  scheduleId,
  locationId,
  onSearch,
}: Props): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const locations = useLocationChoices();
  return (
    <Row wrap gap="sm">
      <Share width={280}>
        <WeekSwitcher monday={monday} onChange={week => go.setParams({ week })} />
      </Share>
      <Share width={200}>
        <SearchBox label={t('roster.search')} onSearch={text => onSearch(text || undefined)} />
      </Share>
      {schedules.length > 1 && (
        <Share width={160}>
          <Select
            hideLabel
            label={t('common:term.schedule')}
            emptyLabel={t('roster.allSchedules')}
            options={schedules.map(({ id, name }) => ({ value: id, label: name }))}
            value={scheduleId}
            onChange={id => go.setParams({ scheduleId: id ?? undefined })}
          />
        </Share>
      )}
      {locations.length > 0 && (
        <Share width={160}>
          <LocationFilter value={locationId} onChange={id => go.setParams({ locationId: id })} />
        </Share>
      )}
    </Row>
  );
}
