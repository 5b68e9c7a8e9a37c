import { createHoliday, type Holiday } from '@paband/core/api/holidays';
import { type LocalDate, localDate } from '@paband/core/time/dates';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { toast } from '../../../components/feedback/toast';
import { Section } from '../../../components/layout/Section';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { formatDay } from '../../../i18n/format';

/** Pakistan's public holidays with a fixed date. The rest follow the moon. */
const NATIONAL_DAYS = [
  ['kashmir', '02-05'],
  ['pakistan', '03-23'],
  ['labour', '05-01'],
  ['takbeer', '05-28'],
  ['independence', '08-14'],
  ['iqbal', '11-09'],
  ['quaid', '12-25'],
] as const;

/** The year's coming national days that the company has not added, each one tap away. */
export function NationalDays({
  year,
  holidays,
}: {
  year: number;
  holidays: Holiday[];
}): ReactElement | null {
  const { t } = useTranslation('schedules');
  const create = useApiMutation(createHoliday);
  const today = localDate(Date.now());
  const offered = NATIONAL_DAYS.map(([key, day]) => ({
    name: t(`holidays.national.${key}`),
    date: `${year}-${day}`,
  })).filter(({ date }) => date >= today && !holidays.some(holiday => holiday.date === date));
  if (offered.length === 0) return null;

  function add(name: string, date: LocalDate): void {
    create
      .mutateAsync({ body: { name, date, days: 1 } })
      .then(() => toast.success(t('holidays.added')), toast.failure);
  }

  return (
    <Section title={t('holidays.suggested')} hint={t('holidays.suggestedHint')}>
      <ListCard>
        {offered.map(({ name, date }) => (
          <ListRow
            key={date}
            title={name}
            subtitle={formatDay(date)}
            trailing={
              <IconButton
                icon={Plus}
                color="success"
                label={t('holidays.addNamed', { name })}
                disabled={create.isPending}
                onPress={() => add(name, date)}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
