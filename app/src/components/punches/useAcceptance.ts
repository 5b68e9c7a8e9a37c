import type { Punch } from '@paband/core/api/punches';
import { type Acceptance, acceptPunches } from '@paband/core/api/review';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '../../hooks/useApiMutation';
import { toast } from '../feedback/toast';
import { isPlausible } from './amendment-form';

export function isAcceptable(punch: Punch): boolean {
  return punch.review === 'needed' && punch.reason !== 'period_locked' && isPlausible(punch);
}

/** Accepts punches, and says how many went through and what is against the others. */
export function useAcceptance(onAllAccepted?: () => void): {
  accept: (punches: Punch[]) => void;
  accepting: boolean;
} {
  const { t } = useTranslation('review');
  const { mutateAsync, isPending } = useApiMutation(acceptPunches);

  function report({ accepted, refused }: Acceptance): void {
    const [first] = refused;
    if (!first) {
      toast.success(t('decide.accepted', { count: accepted }));
      onAllAccepted?.();
    } else if (accepted === 0) toast.danger(t('decide.refused'), first.message);
    else toast.warning(t('decide.partly', { accepted, refused: refused.length }), first.message);
  }

  function accept(punches: Punch[]): void {
    mutateAsync({ body: { ids: punches.map(({ id }) => id) } }).then(report, toast.failure);
  }

  return { accept, accepting: isPending };
}
