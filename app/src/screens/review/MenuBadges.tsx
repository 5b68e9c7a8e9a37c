import { getReviewCounts, type ReviewCounts } from '@paband/core/api/review';
import { MINUTE } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { Chip } from '../../components/cards/Chip';
import { useApiQuery } from '../../hooks/useApiQuery';

const MOST_SHOWN = 99;

function WaitingCount({ of }: { of: keyof ReviewCounts }): ReactElement | null {
  const count = useApiQuery(getReviewCounts, {}, { refetchInterval: MINUTE }).data?.[of];
  if (!count) return null;
  return <Chip tone="warning" label={count > MOST_SHOWN ? `${MOST_SHOWN}+` : String(count)} />;
}

export function ReviewBadge(): ReactElement {
  return <WaitingCount of="punches" />;
}

export function CorrectionsBadge(): ReactElement {
  return <WaitingCount of="corrections" />;
}
