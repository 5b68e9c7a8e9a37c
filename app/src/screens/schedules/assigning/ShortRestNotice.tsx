import type { WorkCalendar } from '@paband/core/schedules/model';
import { firstShortRest } from '@paband/core/schedules/rest';
import type { DateRange } from '@paband/core/time/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';
import { formatDay, formatDuration } from '../../../i18n/format';

interface Props {
  calendar: WorkCalendar;
  range: DateRange;
}

export function ShortRestNotice({ calendar, range }: Props): ReactElement | null {
  const { t } = useTranslation('schedules');
  const short = firstShortRest(calendar, range);
  if (!short) return null;
  const { restMin } = short;
  const date = formatDay(short.date);
  const message =
    restMin > 0
      ? t('rest.short', { date, duration: formatDuration(restMin) })
      : t(restMin === 0 ? 'rest.none' : 'rest.overlap', { date });
  return <Banner tone="warning" message={message} />;
}
