import type { Punch } from '@paband/core/api/punches';
import { localDate, type LocalDate } from '@paband/core/time/dates';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWide } from '../../hooks/useWide';
import { formatDate, formatDay, formatDistance, formatTimeAt } from '../../i18n/format';
import { Avatar } from '../cards/Avatar';
import { Stack } from '../layout/Stack';
import { RecordList } from '../lists/RecordList';
import type { Column } from '../lists/records';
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

function When({ punch, date }: { punch: Punch; date?: LocalDate }): ReactElement {
  const { t } = useTranslation('review');
  const align = useWide() ? 'start' : 'end';
  const madeOn = localDate(Date.parse(punch.at));
  const otherShift =
    punch.workDay !== date && t('punches.ofShift', { day: formatDay(punch.workDay) });
  const note = madeOn === date ? otherShift : formatDate(madeOn);
  return (
    <Stack gap="none">
      <Text weight="medium" align={align}>
        {formatTimeAt(punch.at)}
      </Text>
      {!!note && (
        <Text variant="caption" color="muted" align={align}>
          {note}
        </Text>
      )}
    </Stack>
  );
}

export function PunchTable({ date, onOpen, ...list }: Props): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const wide = useWide();
  const type = (punch: Punch): string => t(`common:punchType.${punch.type}`);
  const source = (punch: Punch): string => t(`common:punchSource.${punch.source}`);
  const distance = ({ distanceM }: Punch): string =>
    distanceM === null ? '' : formatDistance(distanceM);
  const inOneLine = (punch: Punch): string =>
    [type(punch), source(punch), distance(punch)].filter(Boolean).join(' · ');
  const particulars: Column<Punch>[] = wide
    ? [
        { title: t('punches.punch'), render: type },
        { title: t('sheet.history.source'), render: source },
        { title: t('punches.distance'), render: distance, align: 'end' },
      ]
    : [{ title: t('punches.punch'), render: inOneLine, onCard: 'subtitle' }];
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
        { title: t('common:term.employee'), render: punch => punch.employeeName, flex: 2.2 },
        {
          title: t('common:term.time'),
          render: punch => <When punch={punch} date={date} />,
          onCard: 'corner',
          flex: 1.1,
        },
        ...particulars,
        {
          title: t('punches.result'),
          render: punch => <PunchChips punch={punch} />,
          onCard: 'chips',
          flex: 2.8,
        },
      ]}
    />
  );
}
