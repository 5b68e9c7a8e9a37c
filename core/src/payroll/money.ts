export const PAISA_PER_RUPEE = 100;

export const MOST_RATE_DECIMALS = 8;

/** "Rs 60,000", "Rs 12.50" or "-Rs 400". */
export function formatRupees(paisa: number): string {
  return format(paisa, 2);
}

/** A day or minute rate that `workingOf` has shortened, with all of its decimals: "Rs 4.167". */
export function formatRate(paisa: number): string {
  return format(paisa, MOST_RATE_DECIMALS);
}

function format(paisa: number, decimals: number): string {
  const rupees = (Math.abs(paisa) / PAISA_PER_RUPEE).toFixed(decimals);
  const whole = rupees.slice(0, -decimals - 1).replace(/\B(?=(\d{3})+$)/g, ',');
  const fraction = rupees.slice(-decimals).replace(/0+$/, '');
  const sign = paisa < 0 && Number(rupees) > 0 ? '-' : '';
  return `${sign}Rs ${whole}${fraction && `.${fraction.padEnd(2, '0')}`}`;
}
