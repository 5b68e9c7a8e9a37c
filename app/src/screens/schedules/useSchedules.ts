import { listSchedules, type Schedule } from '@paband/core/api/schedules';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../hooks/useApiQuery';

/** Archived ones too, since past and running assignments still name them. */
export function useSchedules({ detailed = false } = {}): UseQueryResult<{ items: Schedule[] }> {
  return useApiQuery(listSchedules, { query: { includeArchived: true, detailed } });
}
