import type { Month } from '@paband/core/time/months';
import { found } from '../http/problem';
import type { Download, Visit } from '../http/route';
import { pdfDownload } from '../pdf/document';
import { issuedIn, payslipInReach } from './issued-payslips';
import { drawPayslipPage, payslipPages, type PayslipPage } from './payslip-page';
import { findFinalized } from './periods';

const LAYOUT = { size: 'A5', drawPage: drawPayslipPage } as const;

export async function printOne(visit: Visit, id: string): Promise<Download> {
  const payslip = await payslipInReach(visit, id);
  const { companyName } = found(await findFinalized(visit.db, payslip.month));
  const pages = payslipPages(companyName, payslip);
  return pdfDownload(visit.services.assetsDir, {
    ...LAYOUT,
    name: `payslip-${payslip.month}`,
    pages,
  });
}

export async function printAll({ db, services }: Visit, month: Month): Promise<Download> {
  const period = found(await findFinalized(db, month));
  // No reader opens a PDF that has no page.
  found((await issuedIn(db, period).next()).value);
  async function* pages(): AsyncGenerator<PayslipPage> {
    for await (const { payslip } of issuedIn(db, period)) {
      yield* payslipPages(period.companyName, payslip);
    }
  }
  return pdfDownload(services.assetsDir, { ...LAYOUT, name: `payslips-${month}`, pages: pages() });
}
