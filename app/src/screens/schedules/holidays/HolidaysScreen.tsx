import { type Holiday, listHolidays, removeHoliday } from '@paband/core/api/holidays';
import { type LocalDate, localDate } from '@paband/core/time/dates';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderAction } from '../../../components/buttons/HeaderAction';
import { IconButton } from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { toast } from '../../../components/feedback/toast';
import { Switcher } from '../../../components/inputs/Switcher';
import { Page } from '../../../components/layout/Page';
import { ListCard } from '../../../components/lists/ListCard';
import { ListRow } from '../../../components/lists/ListRow';
import { confirm } from '../../../components/modals/ask';
import { Sheet } from '../../../components/modals/Sheet';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { formatDate, formatDay } from '../../../i18n/format';
import { useAudiences } from '../../../navigation/audience';
import { HolidayForm } from './HolidayForm';
import { NationalDays } from './NationalDays';

const yearOf = (date: LocalDate): number => Number(date.slice(0, 4));

export function HolidaysScreen(): ReactElement {
  const { t } = useTranslation('schedules');
  const isAdmin = useAudiences().includes('admin');
  const [year, setYear] = useState(yearOf(localDate(Date.now())));
  const [adding, setAdding] = useState(false);
  const holidays = useApiQuery(listHolidays, {
    query: { from: `${year}-01-01`, to: `${year}-12-31` },
  });
  const remove = useApiMutation(removeHoliday);

  async function askToRemove({ id, name, date }: Holiday): Promise<void> {
    const agreed = await confirm({
      title: t('detail.removeTitle', { name }),
      message: t('holidays.removeMessage', { date: formatDate(date) }),
      confirmLabel: t('remove'),
      danger: true,
    });
    if (!agreed) return;
    await remove.mutateAsync({ params: { id } });
    toast.success(t('holidays.removed'));
  }

  function showSaved({ date }: Holiday): void {
    setAdding(false);
    setYear(yearOf(date));
  }

  function row(holiday: Holiday): ReactElement {
    const date = formatDay(holiday.date);
    return (
      <ListRow
        key={holiday.id}
        icon={Flag}
        title={holiday.name}
        subtitle={date}
        trailing={
          isAdmin && (
            <IconButton
              icon={Trash2}
              color="muted"
              label={t('holidays.removeNamed', { name: holiday.name, date })}
              onPress={() => askToRemove(holiday).catch(toast.failure)}
            />
          )
        }
      />
    );
  }

  return (
    <Page
      onRefresh={holidays.refetch}
      actions={
        isAdmin && (
          <HeaderAction
            primary
            icon={Plus}
            label={t('holidays.add')}
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      <Switcher title={String(year)} onStep={step => setYear(year + step)} />
      <QueryView query={holidays}>
        {({ items }) => (
          <>
            {items.length > 0 ? (
              <ListCard>{items.map(row)}</ListCard>
            ) : (
              <EmptyState
                icon={Flag}
                title={t('holidays.empty', { year })}
                message={t('holidays.emptyHint')}
              />
            )}
            {isAdmin && <NationalDays year={year} holidays={items} />}
          </>
        )}
      </QueryView>
      <Sheet open={adding} title={t('holidays.add')} onClose={() => setAdding(false)}>
        <HolidayForm onSaved={showSaved} />
      </Sheet>
    </Page>
  );
}
