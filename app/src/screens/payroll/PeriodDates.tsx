import { listPayPeriods } from '@paband/core/api/payroll';
import {
  isRangeLocked,
  paidPeriod,
  periodHolding,
  regularPeriod,
} from '@paband/core/payroll/periods';
import { localDate } from '@paband/core/time/dates';
import { addMonths } from '@paband/core/time/months';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { KeyValue } from '../../components/lists/KeyValue';
import { Text } from '../../components/texts/Text';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatDateRange, formatMonth } from '../../i18n/format';

/** The dates that a cutoff would give the open periods around today. */
export function PeriodDates({ cutoffDay }: { cutoffDay: number }): ReactElement {
  const { t } = useTranslation('payroll');
  const finalized = (useApiQuery(listPayPeriods).data?.items ?? [])
    .filter(period => period.status === 'finalized')
    .map(({ month, start, end }) => ({ month, from: start, to: end }));
  const current = periodHolding(localDate(Date.now()), cutoffDay, finalized);
  const open = [-1, 0, 1]
    .map(offset => paidPeriod(addMonths(current.month, offset), cutoffDay, finalized))
    .filter(period => !isRangeLocked(period, finalized));
  const stretched = open.some(({ month, from, to }) => {
    const regular = regularPeriod(month, cutoffDay);
    return from !== regular.from || to !== regular.to;
  });
  return (
    <Card quiet gap="sm">
      <KeyValue strong label={t('rules.payPeriod')} value={t('rules.monthly')} />
      {open.map(period => (
        <KeyValue
          key={period.month}
          label={formatMonth(period.month)}
          value={formatDateRange(period)}
        />
      ))}
      {stretched && <Text color="warning">{t('rules.stretched')}</Text>}
    </Card>
  );
}
