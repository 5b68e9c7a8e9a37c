import type { Payslip } from '@paband/core/api/payslips';
import { workingOf } from '@paband/core/payroll/working';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Divider } from '../../components/layout/Divider';
import { Section } from '../../components/layout/Section';
import { KeyValue } from '../../components/lists/KeyValue';
import { Text } from '../../components/texts/Text';
import { formatDuration, formatMoney } from '../../i18n/format';
import { formatExactRate, formatQuantity, formatWorking } from './words';

function Lines({ payslip }: { payslip: Payslip }): ReactElement {
  const { t } = useTranslation('payroll');
  const { lines, shortfallPaisa } = workingOf(payslip);
  return (
    <Card>
      {lines.map(({ kind, label, terms, amountPaisa }, index) => (
        <KeyValue
          key={index}
          label={label ?? t(`payslip.line.${kind}`)}
          hint={label ? t('payslip.line.one_off') : formatWorking(terms)}
          value={formatMoney(amountPaisa)}
        />
      ))}
      <Divider />
      <KeyValue
        strong
        tone="success"
        label={t('payslip.net')}
        value={formatMoney(payslip.netPaisa)}
      />
      {shortfallPaisa > 0 && (
        <Text color="warning">
          {t('payslip.shortfall', { amount: formatMoney(shortfallPaisa) })}
        </Text>
      )}
    </Card>
  );
}

function Rates({ payslip }: { payslip: Payslip }): ReactElement {
  const { t } = useTranslation('payroll');
  const { dayRatePaisa, minuteRates } = workingOf(payslip);
  const salary = formatMoney(payslip.monthlySalaryPaisa);
  const dayRate = formatExactRate(dayRatePaisa);
  return (
    <Section title={t('payslip.rates')} hint={t('payslip.rounding')}>
      <Card>
        <KeyValue label={t('payslip.salary')} value={salary} />
        <KeyValue
          label={t('payslip.dayRate')}
          hint={`${salary} ÷ ${formatQuantity(payslip.rateDays, 'day')}`}
          value={dayRate}
        />
        {minuteRates.map(({ dayMin, ratePaisa }) => (
          <KeyValue
            key={dayMin}
            label={t('payslip.minuteRate')}
            hint={`${dayRate} ÷ ${formatQuantity(dayMin, 'minute')}`}
            value={formatExactRate(ratePaisa)}
          />
        ))}
      </Card>
    </Section>
  );
}

function Attendance({ payslip }: { payslip: Payslip }): ReactElement {
  const { t } = useTranslation(['payroll', 'common']);
  const days = formatQuantity(payslip.lateDays, 'day');
  const lateness =
    payslip.lateDays > 0
      ? t('payslip.lateness', { days, duration: formatDuration(payslip.lateMin) })
      : days;
  return (
    <Section title={t('payslip.attendance')}>
      <Card gap="sm">
        <KeyValue label={t('common:term.worked')} value={formatDuration(payslip.workedMin)} />
        <KeyValue label={t('common:term.overtime')} value={formatDuration(payslip.otMin)} />
        <KeyValue label={t('common:term.late')} value={lateness} />
        <KeyValue
          label={t('common:dayStatus.absent')}
          value={formatQuantity(payslip.absentDays, 'day')}
        />
        <KeyValue
          label={t('payslip.unpaidLeave')}
          value={formatQuantity(payslip.unpaidLeaveDays, 'day')}
        />
      </Card>
    </Section>
  );
}

/** All that it takes to check a payslip by hand. The children go under the net pay. */
export function PayslipDetails({
  payslip,
  children,
}: PropsWithChildren<{ payslip: Payslip }>): ReactElement {
  return (
    <>
      <Lines payslip={payslip} />
      {children}
      <Rates payslip={payslip} />
      <Attendance payslip={payslip} />
    </>
  );
}
