import { createAssignment, listAssignments } from '@paband/core/api/assignments';
import type { RosterRow } from '@paband/core/api/roster';
import { hoursOnWeekday } from '@paband/core/schedules/hours';
import type { RosterDay } from '@paband/core/schedules/roster';
import { versionOn } from '@paband/core/schedules/versions';
import { addDays, weekdayOf } from '@paband/core/time/dates';
import Minus from 'lucide-react-native/icons/minus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/buttons/Button';
import { Banner } from '../../../components/feedback/Banner';
import { QueryView } from '../../../components/feedback/QueryView';
import { toast } from '../../../components/feedback/toast';
import { Stack } from '../../../components/layout/Stack';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/modals/Sheet';
import { Text } from '../../../components/texts/Text';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { errorText } from '../../../i18n/error-text';
import { formatDay } from '../../../i18n/format';
import { go } from '../../../navigation/go';
import { shiftIcon } from '../day-look';
import { useSchedules } from '../useSchedules';
import { hoursText } from '../words';
import { plannedCalendar } from './planned-calendar';
import { ShortRestNotice } from './ShortRestNotice';

export interface Swap {
  row: RosterRow;
  day: RosterDay;
}

function SwapChoices({ row, day, onDone }: Swap & { onDone: () => void }): ReactElement {
  const { t } = useTranslation(['schedules', 'common']);
  const current = day.kind === 'off' ? null : day.scheduleId;
  const [chosen, setChosen] = useState(current);
  const schedules = useSchedules();
  const assign = useApiMutation(createAssignment);
  const held = useApiQuery(listAssignments, { params: { id: row.employeeId } }).data?.items;
  const dates = { from: day.date, to: day.date };
  const added = { id: 'new', ...dates, scheduleId: chosen, rotation: null, everyDay: true };

  function save(): void {
    const duty = chosen ? { scheduleId: chosen, everyDay: true } : { daysOff: true };
    assign.mutate(
      { params: { id: row.employeeId }, body: { ...duty, ...dates } },
      {
        onSuccess() {
          toast.success(t('swap.done'));
          onDone();
        },
      },
    );
  }

  function changeMore(): void {
    onDone();
    go.to('Assign', { employeeId: row.employeeId, from: day.date });
  }

  return (
    <Stack>
      <Text color="muted">{t('swap.hint', { name: row.name })}</Text>
      {(day.kind === 'holiday' || day.kind === 'leave') && (
        <Banner tone="warning" message={t(`swap.${day.kind}`)} />
      )}
      <QueryView query={schedules}>
        {({ items }) => (
          <View role="radiogroup" aria-label={t('common:term.schedule')}>
            <ListCard>
              {items
                .filter(schedule => !schedule.archived || schedule.id === current)
                .map(schedule => {
                  const plan = versionOn(schedule.versions, day.date) ?? schedule;
                  const hours = hoursOnWeekday(plan, weekdayOf(day.date)) ?? plan;
                  return (
                    <ListRow
                      key={schedule.id}
                      icon={shiftIcon(hours)}
                      title={schedule.name}
                      subtitle={hoursText(hours)}
                      selected={chosen === schedule.id}
                      onPress={() => setChosen(schedule.id)}
                    />
                  );
                })}
              <ListRow
                icon={Minus}
                title={t('common:dayStatus.off')}
                selected={chosen === null}
                onPress={() => setChosen(null)}
              />
            </ListCard>
          </View>
        )}
      </QueryView>
      <ShortRestNotice
        calendar={plannedCalendar({ added, held, schedules: schedules.data?.items ?? [] })}
        range={{ from: day.date, to: addDays(day.date, 1) }}
      />
      {assign.error && <Banner tone="danger" message={errorText(assign.error)} />}
      <Button
        label={t('swap.save')}
        disabled={chosen === current}
        loading={assign.isPending}
        onPress={save}
      />
      <Button variant="link" label={t('swap.more')} onPress={changeMore} />
    </Stack>
  );
}

export function SwapSheet({ swap, onClose }: { swap?: Swap; onClose: () => void }): ReactElement {
  return (
    <Sheet open={!!swap} title={swap ? formatDay(swap.day.date) : ''} onClose={onClose}>
      {swap && <SwapChoices {...swap} onDone={onClose} />}
    </Sheet>
  );
}
