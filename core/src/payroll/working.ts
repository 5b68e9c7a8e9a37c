import type { PayslipFigures, PayslipLine } from './model';
import { MOST_RATE_DECIMALS, PAISA_PER_RUPEE } from './money';

/** The steps between a salary and its net pay, with rates as short as checking by hand allows. */
export interface Working {
  dayRatePaisa: number;
  /** One for each length of working day on which minutes were priced. */
  minuteRates: { dayMin: number; ratePaisa: number }[];
  lines: PayslipLine[];
  /** How far the deductions exceed the pay. The net stops at zero. */
  shortfallPaisa: number;
}

type Shortening = (ratePaisa: number) => number;

/** Drops the error of binary floats, which make 50 × 1.15 fall just short of 57.5. */
const asOnPaper = (value: number): number => Number(value.toPrecision(14));

function shortening(decimals: number, round: (value: number) => number): Shortening {
  const scale = 10 ** decimals;
  return paisa => (round(asOnPaper((paisa * scale) / PAISA_PER_RUPEE)) * PAISA_PER_RUPEE) / scale;
}

const DECIMALS = Array.from({ length: MOST_RATE_DECIMALS - 1 }, (_, i) => i + 2);

// A line that ends in exactly half a rupee is never reached by 3.333…, however long, but is by 3.34.
const SHORTENINGS = [
  ...[0, ...DECIMALS].map(decimals => shortening(decimals, Math.round)),
  ...DECIMALS.map(decimals => shortening(decimals, Math.ceil)),
];

function worksOut({ terms, amountPaisa }: PayslipLine, shorten: Shortening): boolean {
  const paisa = terms.reduce(
    (sum, { quantity, ratePaisa, multiplier }) => sum + quantity * shorten(ratePaisa) * multiplier,
    0,
  );
  const rupees = Math.round(asOnPaper(paisa / PAISA_PER_RUPEE));
  return terms.length === 0 || rupees * PAISA_PER_RUPEE === Math.abs(amountPaisa);
}

export function workingOf(payslip: PayslipFigures & { monthlySalaryPaisa: number }): Working {
  const { monthlySalaryPaisa, rateDays, lines, netPaisa } = payslip;
  const shorten =
    SHORTENINGS.find(each => lines.every(line => worksOut(line, each))) ??
    shortening(MOST_RATE_DECIMALS, Math.round);
  const dayRatePaisa = monthlySalaryPaisa / rateDays;
  const minuteRates = lines
    .flatMap(line => line.terms)
    .filter(({ unit, ratePaisa }) => unit === 'minute' && ratePaisa > 0)
    .map(term => term.ratePaisa);
  return {
    dayRatePaisa: shorten(dayRatePaisa),
    minuteRates: [...new Set(minuteRates)].map(ratePaisa => ({
      dayMin: Math.round(dayRatePaisa / ratePaisa),
      ratePaisa: shorten(ratePaisa),
    })),
    lines: lines.map(line => ({
      ...line,
      terms: line.terms.map(term => ({ ...term, ratePaisa: shorten(term.ratePaisa) })),
    })),
    shortfallPaisa: lines.reduce((left, line) => left - line.amountPaisa, netPaisa),
  };
}
