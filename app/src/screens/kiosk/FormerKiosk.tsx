import { MINUTE } from '@paband/core/time/dates';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { toast } from '../../components/feedback/toast';
import { i18n } from '../../i18n/i18n';
import { settleFormerPairings } from '../../services/kiosk/pairings';

/** Keeps sending the punches of a tablet that is no longer a kiosk. */
export function FormerKiosk(): null {
  const { data } = useQuery({
    queryKey: ['former-pairings'],
    queryFn: settleFormerPairings,
    staleTime: 0,
    retry: false,
    refetchInterval: ({ state }) => (state.data?.waiting === 0 ? false : MINUTE),
  });
  const count = data?.stranded;
  useEffect(() => {
    if (count)
      toast.warning(i18n.t('kiosk:stranded.title', { count }), i18n.t('kiosk:stranded.advice'));
  }, [count]);
  return null;
}
