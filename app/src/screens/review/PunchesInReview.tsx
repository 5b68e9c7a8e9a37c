import type { Punch } from '@paband/core/api/punches';
import {
  listPunchesInReview,
  MOST_ACCEPTED_AT_ONCE,
  type ReviewFilter,
} from '@paband/core/api/review';
import { MAX_PAGE_SIZE } from '@paband/core/api/shapes';
import { isIdentityInDoubt, isTurnedDown } from '@paband/core/attendance/review';
import { useIsFocused } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { Section } from '../../components/layout/Section';
import { confirm } from '../../components/modals/ask';
import { isPlausible } from '../../components/punches/amendment-form';
import { PunchSheet } from '../../components/punches/PunchSheet';
import { PunchTable } from '../../components/punches/PunchTable';
import { isAcceptable, useAcceptance } from '../../components/punches/useAcceptance';
import { rejectionText } from '../../components/punches/words';
import { useApiList } from '../../hooks/useApiList';
import { i18n } from '../../i18n/i18n';

interface Pile {
  cause: string;
  punches: Punch[];
}

function causeOf(punch: Punch): string {
  if (isIdentityInDoubt(punch)) return i18n.t('queue.identity', { ns: 'review' });
  if (!isPlausible(punch)) return i18n.t('queue.misdated', { ns: 'review' });
  if (isTurnedDown(punch)) return rejectionText(punch.reason);
  return punch.flags.map(flag => i18n.t(`punchFlag.${flag}`)).join(' · ');
}

/** By cause, so that accepting a pile never takes in a punch that has something else against it. */
function pilesOf(punches: Punch[]): Pile[] {
  const gravestFirst = [
    ...punches.filter(isIdentityInDoubt),
    ...punches.filter(isTurnedDown),
    ...punches,
  ];
  const piles = new Map<string, Pile>();
  for (const punch of new Set(gravestFirst)) {
    const cause = causeOf(punch);
    if (!piles.has(cause)) piles.set(cause, { cause, punches: [] });
    piles.get(cause)?.punches.push(punch);
  }
  return [...piles.values()];
}

function PileView({
  cause,
  punches,
  onOpen,
}: Pile & { onOpen: (punch: Punch) => void }): ReactElement {
  const { t } = useTranslation('review');
  const { accept, accepting } = useAcceptance();
  const acceptable = punches.filter(isAcceptable).slice(0, MOST_ACCEPTED_AT_ONCE);
  const inDoubt = punches.some(isIdentityInDoubt);
  const kind = punches.some(isTurnedDown) ? 'rejected' : 'flagged';
  const total = acceptable.length;

  async function askToAccept(): Promise<void> {
    if (accepting) return;
    const agreed = await confirm({
      title: t('queue.acceptTitle', { total }),
      message: t(`queue.acceptLeadsTo.${kind}`),
      confirmLabel: t('decide.accept'),
    });
    if (agreed) accept(acceptable);
  }

  const acceptAll = {
    label: accepting ? t('queue.accepting') : t('queue.acceptAll', { total }),
    onPress: askToAccept,
  };
  return (
    <Section
      title={cause}
      hint={inDoubt ? t('queue.hint.identity') : t(`queue.hint.${total > 0 ? kind : 'oneByOne'}`)}
      action={!inDoubt && total > 1 ? acceptAll : undefined}
    >
      <PunchTable label={cause} items={punches} empty={null} onOpen={onOpen} />
    </Section>
  );
}

export function PunchesInReview({ filter }: { filter: ReviewFilter }): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const [punch, setPunch] = useState<Punch>();
  const waiting = useApiList(
    listPunchesInReview,
    { query: { ...filter, limit: MAX_PAGE_SIZE } },
    { enabled: useIsFocused() },
  );
  return (
    <>
      {waiting.hasNextPage && (
        <Banner
          message={t('queue.oldest', { total: waiting.data?.items.length })}
          action={{
            label: t('common:action.showMore'),
            onPress: () => void waiting.fetchNextPage(),
          }}
        />
      )}
      <QueryView query={waiting}>
        {({ items }) =>
          items.length > 0 ? (
            pilesOf(items).map(pile => <PileView key={pile.cause} {...pile} onOpen={setPunch} />)
          ) : (
            <EmptyState
              icon={ShieldCheck}
              title={t('queue.empty')}
              message={t('queue.emptyHint')}
            />
          )
        }
      </QueryView>
      <PunchSheet linksToDay punch={punch} onClose={() => setPunch(undefined)} />
    </>
  );
}
