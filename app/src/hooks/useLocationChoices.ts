import { listLocations, type WorkLocation } from '@paband/core/api/locations';
import { useApiQuery } from './useApiQuery';

/** The locations to filter by: none, unless there is more than one to tell apart. */
export function useLocationChoices(): WorkLocation[] {
  const locations = useApiQuery(listLocations, { query: { includeArchived: true } }).data?.items;
  return locations && locations.length > 1 ? locations : [];
}
