import type { Punch } from '@paband/core/api/punches';
import { localDate, type LocalDate, weekdayOf } from '@paband/core/time/dates';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWide } from '../../hooks/useWide';
import { formatDate, formatDistance, formatTimeAt, formatWeekday } from '../../i18n/format';
import { Avatar } from '../cards/Avatar';
import { Stack } from '../layout/Stack';
import { RecordList } from '../lists/RecordList';
import { Text } from '../texts/Text';
import { punchTone } from './punch-tone';
import { PunchChips } from './PunchChips';
import { punchOnDay } from './words';

interface Props extends Pick<
  ComponentProps<typeof RecordList<Punch>>,
  'label' | 'items' | 'empty' | 'paging'
> {
  /** The day that the list is of. Without it every punch shows its date. */
  date?: LocalDate;
  onOpen: (punch: Punch) => void;
}

function distanceOf({ distanceM }: Punch): string {
  return distanceM === null ? '' : formatDistance(distanceM);
}

function Noted({ text, note }: { text: string; note: string | false }): ReactElement {
  return (
    <Stack gap="none">
      <Text>{text}</Text>
      {!!note && (
        <Text variant="caption" color="muted">
          {note}
        </Text>
      )}
    </Stack>
  );
}

export function PunchTable({ date, onOpen, ...list }: Props): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const wide = useWide();

  function dayNote({ at, workDay }: Punch): string | false {
    const madeOn = localDate(Date.parse(at));
    const otherShift =
      workDay !== date && t('punches.ofShift', { day: formatWeekday(weekdayOf(workDay)) });
    return madeOn === date ? otherShift : formatDate(madeOn);
  }

  function when(punch: Punch): ReactElement | string {
    const time = formatTimeAt(punch.at);
    return wide ? <Noted text={time} note={dayNote(punch)} /> : time;
  }

  function what(punch: Punch): ReactElement | string {
    const type = t(`common:punchType.${punch.type}`);
    const source = t(`common:punchSource.${punch.source}`);
    if (wide) return <Noted text={type} note={source} />;
    const how = [type, source, distanceOf(punch)].filter(Boolean).join(' · ');
    return [dayNote(punch), how].filter(Boolean).join('\n');
  }

  return (
    <RecordList
      {...list}
      keyOf={punch => punch.id}
      stripeOf={punchTone}
      leading={punch => <Avatar name={punch.employeeName} />}
      open={{
        nameOf: punch => `${punch.employeeName} · ${punchOnDay(punch, punch.workDay)}`,
        onPress: onOpen,
      }}
      columns={[
        { title: t('common:term.employee'), render: punch => punch.employeeName, flex: 2.8 },
        { title: t('common:term.time'), render: when, onCard: 'corner', flex: 1.3 },
        { title: t('punches.punch'), render: what, onCard: 'subtitle', flex: 1.3 },
        { title: t('punches.distance'), render: distanceOf, onCard: 'hidden', align: 'end' },
        {
          title: t('punches.result'),
          render: punch => <PunchChips punch={punch} />,
          onCard: 'chips',
          flex: 2.7,
        },
      ]}
    />
  );
}
