import type { PayrollWarning } from '@paband/core/api/payroll';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { RecordList } from '../../components/lists/RecordList';
import { formatDay } from '../../i18n/format';
import { go } from '../../navigation/go';

function openCause({ code, employeeId, date }: PayrollWarning): void {
  if (!employeeId) go.to('Kiosks');
  else if (code === 'leave_pending') go.to('Leave');
  else go.to('EmployeeTimesheet', { id: employeeId, date });
}

export function WarningList({ warnings }: { warnings: PayrollWarning[] }): ReactElement {
  const { t } = useTranslation(['payroll', 'common']);

  const what = ({ code, checks }: PayrollWarning): string =>
    checks?.map(check => t(`common:dayCheck.${check}`)).join(' · ') ?? t(`warnings.code.${code}`);

  function when({ code, date: first, days = 1 }: PayrollWarning): string {
    const date = formatDay(first);
    if (code === 'kiosk_silent') return t('warnings.lastHeard', { date });
    return days > 1 ? t('warnings.severalDays', { days, date }) : date;
  }

  return (
    <RecordList
      label={t('warnings.title')}
      items={warnings}
      keyOf={({ code, employeeId, date, recordId }) => recordId ?? `${code} ${employeeId} ${date}`}
      columns={[
        { title: t('warnings.who'), render: warning => warning.name },
        { title: t('warnings.what'), flex: 2, onCard: 'subtitle', render: what },
        { title: t('common:term.date'), onCard: 'subtitle', render: when },
      ]}
      stripeOf={() => 'warning'}
      open={{ nameOf: warning => `${warning.name}, ${when(warning)}`, onPress: openCause }}
      empty={
        <EmptyState
          icon={CircleCheck}
          title={t('warnings.emptyTitle')}
          message={t('warnings.emptyMessage')}
        />
      }
    />
  );
}
