import type { Punch } from '@paband/core/api/punches';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/cards/Chip';
import { Section } from '../../components/layout/Section';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { PunchChips } from '../../components/punches/PunchChips';
import { timeOnDay } from '../../components/punches/words';
import { go } from '../../navigation/go';
import { SPACE } from '../../themes/theme';
import { PUNCH_ICONS } from './punch-icons';
import type { Moment } from './useStanding';

const CHIPS = { gap: SPACE.xs, maxWidth: '52%' } as const;

interface PunchLineProps {
  punch: Punch;
}

/** Compares by value, because each queue update rebuilds the pending punch objects. */
function arePropsEqual(previous: PunchLineProps, next: PunchLineProps): boolean {
  return JSON.stringify(previous.punch) === JSON.stringify(next.punch);
}

const PunchLine = memo(function PunchLine({ punch }: PunchLineProps): ReactElement {
  const { t } = useTranslation();
  const { type, at, workDay, syncState, verifyResult } = punch;
  return (
    <ListRow
      icon={PUNCH_ICONS[type]}
      title={t(`punchType.${type}`)}
      subtitle={timeOnDay(at, workDay)}
      trailing={
        <View style={CHIPS}>
          {syncState === 'synced' && verifyResult !== 'failed' && (
            <Chip tone="success" icon={CheckCheck} label={t('syncState.synced')} />
          )}
          <PunchChips punch={punch} />
        </View>
      }
    />
  );
}, arePropsEqual);

/** Answers "did it count?" long after the toast has gone. Latest first. */
export function ShiftPunches({ record, standing }: Moment): ReactElement | null {
  const { t } = useTranslation('clock');
  const punches = record.punches
    .filter(({ workDay, reason }) => workDay === standing.shift.date && reason !== 'duplicate')
    .reverse();
  if (punches.length === 0) return null;
  return (
    <Section
      title={t('shift.punches')}
      action={{ label: t('shift.timesheet'), onPress: () => go.to('Timesheet') }}
    >
      <ListCard>
        {punches.map(punch => (
          <PunchLine key={punch.id} punch={punch} />
        ))}
      </ListCard>
    </Section>
  );
}
