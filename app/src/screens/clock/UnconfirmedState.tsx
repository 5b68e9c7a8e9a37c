import { typesAllowed } from '@paband/core/attendance/sequence';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { startPunch } from '../../services/punching/punch-flow';
import type { Standing } from '../../services/punching/standing';

/** Says so when the state shown rests on the person's word, and offers the punch that does not. */
export function UnconfirmedState({ standing }: { standing: Standing }): ReactElement | null {
  const { t } = useTranslation('clock');
  if (!standing.restsOn) return null;
  const [instead] = typesAllowed(standing.punchedState);
  return (
    <Banner
      tone="warning"
      message={t(`state.restsOn.${standing.restsOn}`)}
      action={{ label: t(`state.instead.${instead}`), onPress: () => startPunch(instead) }}
    />
  );
}
