import { listLeaves } from '@paband/core/api/leaves';
import type { ReactElement } from 'react';
import { Chip } from '../../../components/cards/Chip';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { isFor, useAudiences } from '../../../navigation/audience';

const MOST_COUNTED = 20;

/** How many requests wait for the viewer's decision. */
export function LeaveBadge(): ReactElement | null {
  const { data } = useApiQuery(
    listLeaves,
    { query: { decidable: true, status: 'pending', limit: MOST_COUNTED } },
    { enabled: isFor(useAudiences(), { audience: ['admin', 'manager'] }) },
  );
  if (!data?.items.length) return null;
  return <Chip tone="warning" label={`${data.items.length}${data.nextCursor ? '+' : ''}`} />;
}
