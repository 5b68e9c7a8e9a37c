import type { EmployeeDay } from '@paband/core/api/day-figures';
import type { Punch } from '@paband/core/api/punches';
import { getTimesheet } from '@paband/core/api/timesheet';
import { type ComponentProps, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/cards/Avatar';
import { QueryView } from '../../components/feedback/QueryView';
import { Section } from '../../components/layout/Section';
import { RecordList } from '../../components/lists/RecordList';
import { Sheet } from '../../components/modals/Sheet';
import { PunchSheet } from '../../components/punches/PunchSheet';
import { useMayDecide } from '../../components/punches/useMayDecide';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatDay } from '../../i18n/format';
import { go } from '../../navigation/go';
import { DayView } from '../timesheet/DayView';

type Props = Pick<
  ComponentProps<typeof RecordList<EmployeeDay>>,
  'label' | 'items' | 'columns' | 'empty' | 'paging'
>;

type OneDayProps = { row: EmployeeDay } & Pick<
  ComponentProps<typeof DayView>,
  'onDone' | 'onOpenPunch'
>;

function OneDay({ row: { employeeId, date }, ...handlers }: OneDayProps): ReactElement {
  const { t } = useTranslation('timesheet');
  const decides = useMayDecide(employeeId);
  const timesheet = useApiQuery(getTimesheet, { query: { employeeId, from: date, to: date } });

  function openTimesheet(): void {
    handlers.onDone();
    go.to('EmployeeTimesheet', { id: employeeId, period: date });
  }

  return (
    <Section title={formatDay(date)} action={{ label: t('title'), onPress: openTimesheet }}>
      <QueryView query={timesheet}>
        {({ items: [day] }) =>
          day && <DayView day={day} employeeId={employeeId} decides={decides} {...handlers} />
        }
      </QueryView>
    </Section>
  );
}

/** People's days under their names. Each opens in a sheet, to be corrected without leaving the list. */
export function EmployeeDays({ columns, ...list }: Props): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<EmployeeDay>();
  const [punch, setPunch] = useState<Punch>();
  const close = (): void => setOpened(undefined);
  return (
    <>
      <RecordList
        {...list}
        keyOf={row => row.date + row.employeeId}
        leading={row => <Avatar name={row.employeeName} />}
        open={{ nameOf: row => `${row.employeeName} · ${formatDay(row.date)}`, onPress: setOpened }}
        columns={[
          { title: t('term.employee'), render: row => row.employeeName, flex: 2.4 },
          ...columns,
        ]}
      />
      {opened && (
        <Sheet open title={opened.employeeName} onClose={close}>
          <OneDay row={opened} onDone={close} onOpenPunch={setPunch} />
        </Sheet>
      )}
      <PunchSheet punch={punch} onClose={() => setPunch(undefined)} />
    </>
  );
}
