import { listLocations, type WorkLocation } from '@paband/core/api/locations';
import { listSchedules } from '@paband/core/api/schedules';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Option } from '../../components/inputs/model';
import { callApi } from '../../services/api/client';

type Choice = Pick<WorkLocation, 'id' | 'name' | 'archived'>;

export interface Workplace {
  locations: Choice[];
  schedules: Choice[];
}

/** Every location and schedule, archived ones too, since employees may still hold them. */
export function useWorkplace(): UseQueryResult<Workplace> {
  return useQuery({
    queryKey: ['workplace'],
    async queryFn() {
      const query = { includeArchived: true };
      const [locations, schedules] = await Promise.all([
        callApi(listLocations, { query }),
        callApi(listSchedules, { query }),
      ]);
      return { locations: locations.items, schedules: schedules.items };
    },
  });
}

export function nameAmong(choices: Choice[] | undefined, id: string): string {
  return choices?.find(choice => choice.id === id)?.name ?? '';
}

export function optionsAmong(choices: Choice[], heldId?: string): Option[] {
  return choices
    .filter(({ id, archived }) => !archived || id === heldId)
    .map(({ id, name }) => ({ value: id, label: name }));
}
