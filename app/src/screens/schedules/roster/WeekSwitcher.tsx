import { weekFrom } from '@paband/core/schedules/roster';
import { addDays, type LocalDate } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { Switcher } from '../../../components/inputs/Switcher';
import { formatDateRange } from '../../../i18n/format';
import { weekName } from './weeks';

interface Props {
  monday: LocalDate;
  onChange: (monday: LocalDate) => void;
}

export function WeekSwitcher({ monday, onChange }: Props): ReactElement {
  return (
    <Switcher
      title={formatDateRange(weekFrom(monday))}
      subtitle={weekName(monday)}
      onStep={step => onChange(addDays(monday, step * 7))}
    />
  );
}
