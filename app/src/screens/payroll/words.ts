import type { Payslip } from '@paband/core/api/payslips';
import type { PayslipTerm } from '@paband/core/payroll/model';
import { formatRate } from '@paband/core/payroll/money';
import type { LocalDate } from '@paband/core/time/dates';
import { formatDateRange, formatMoney } from '../../i18n/format';
import { i18n } from '../../i18n/i18n';

export function formatPeriodDates({ start, end }: { start: LocalDate; end: LocalDate }): string {
  return formatDateRange({ from: start, to: end });
}

export function formatQuantity(count: number, unit: PayslipTerm['unit']): string {
  return i18n.t(`payroll:payslip.${unit}`, { count });
}

export function formatExactRate(paisa: number): string {
  return i18n.t('format.rupees', { amount: formatRate(paisa).replace('Rs ', '') });
}

/** "5 min × Rs 4.17 × 1.5" */
export function formatWorking(terms: PayslipTerm[]): string {
  return terms
    .map(({ quantity, unit, ratePaisa, multiplier }) => {
      const product = `${formatQuantity(quantity, unit)} × ${formatExactRate(ratePaisa)}`;
      return multiplier === 1 ? product : `${product} × ${multiplier}`;
    })
    .join('\n+ ');
}

export function formatTotal(payslips: Payslip[], paisaOf: (payslip: Payslip) => number): string {
  return formatMoney(payslips.reduce((sum, payslip) => sum + paisaOf(payslip), 0));
}
