import { isWithin } from '@paband/core/time/dates';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { formatDay } from '../../i18n/format';
import { usePunchFlow } from '../../services/punching/punch-flow';
import { LapseDialog } from './LapseDialog';
import type { Moment } from './useStanding';

/** Asks by itself until the person punches again, and after that only from its banner. */
export function LapseNotice({
  refreshed,
  ...moment
}: Moment & { refreshed: boolean }): ReactElement | null {
  const { t } = useTranslation('clock');
  const focused = useIsFocused();
  const idle = usePunchFlow(({ step }) => step.name === 'idle');
  const [choice, setChoice] = useState<{ inId: string; open: boolean }>();
  const { lapsedStint: stint, lastPunch } = moment.standing;
  if (!stint || moment.record.lockedRanges.some(range => isWithin(stint.workDay, range)))
    return null;

  const { inId } = stint;
  const asksItself = refreshed && !!lastPunch && lastPunch.at < stint.lapsesAt;
  const open = choice?.inId === inId ? choice.open : asksItself;
  return (
    <>
      <Banner
        tone="warning"
        title={t('lapse.bannerTitle', { day: formatDay(stint.workDay) })}
        message={t('lapse.banner')}
        action={{ label: t('lapse.fix'), onPress: () => setChoice({ inId, open: true }) }}
      />
      {open && focused && idle && (
        <LapseDialog
          key={inId}
          {...moment}
          stint={stint}
          onClose={() => setChoice({ inId, open: false })}
        />
      )}
    </>
  );
}
