import type { PayslipFigures } from './model';

/** The steps between a salary and a payslip's lines, for checking it by hand. */
export interface Working {
  dayRatePaisa: number;
  /** One for each length of working day on which minutes were priced. */
  minuteRates: { dayMin: number; ratePaisa: number }[];
  /** How far the deductions exceed the pay. The net stops at zero. */
  shortfallPaisa: number;
}

export function workingOf(payslip: PayslipFigures & { monthlySalaryPaisa: number }): Working {
  const { monthlySalaryPaisa, rateDays, lines, netPaisa } = payslip;
  const dayRatePaisa = monthlySalaryPaisa / rateDays;
  const minuteRates = lines
    .flatMap(line => line.terms)
    .filter(({ unit, ratePaisa }) => unit === 'minute' && ratePaisa > 0)
    .map(term => term.ratePaisa);
  return {
    dayRatePaisa,
    minuteRates: [...new Set(minuteRates)].map(ratePaisa => ({
      dayMin: Math.round(dayRatePaisa / ratePaisa),
      ratePaisa,
    })),
    shortfallPaisa: lines.reduce((left, line) => left - line.amountPaisa, netPaisa),
  };
}
