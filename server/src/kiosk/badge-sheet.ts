import { setImmediate as nextTurn } from 'node:timers/promises';
import type { printBadges } from '@paband/core/api/badges';
import { chunk } from 'es-toolkit';
import type { BitMatrix } from 'qrcode';
import { companyFacts } from '../company/facts';
import { found, invalidField, Problem } from '../http/problem';
import type { Call, Download } from '../http/route';
import { pdfDownload } from '../pdf/document';
import type { Typesetter } from '../pdf/typesetter';
import type { EmployeeRow } from '../people/tables';
import { ensureBadges } from './issue-badges';

/** In points: 54 by 85.6 mm, which fits the holders sold for identity cards. */
const CARD = { width: 153, height: 243, padding: 10 };
const ACROSS = 3;
const DOWN = 3;
const QR = { top: 44, size: 112 };
const FAINT = '#555555';

interface Card {
  companyName: string;
  name: string;
  code: string;
  modules: BitMatrix;
}

function drawQr(doc: PDFKit.PDFDocument, modules: BitMatrix, left: number, top: number): void {
  const step = QR.size / modules.size;
  doc.save().translate(left, top).scale(step);
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) doc.rect(column, row, 1, 1);
    }
  }
  doc.fill('black').restore();
}

function drawCard(page: Typesetter, card: Card, place: number): void {
  const { doc } = page;
  const left = (doc.page.width - ACROSS * CARD.width) / 2 + (place % ACROSS) * CARD.width;
  const top = (doc.page.height - DOWN * CARD.height) / 2 + Math.floor(place / ACROSS) * CARD.height;
  doc.rect(left, top, CARD.width, CARD.height).lineWidth(0.4).stroke(FAINT);
  drawQr(doc, card.modules, left + (CARD.width - QR.size) / 2, top + QR.top);

  const line = {
    x: left + CARD.padding,
    width: CARD.width - 2 * CARD.padding,
    align: 'center',
  } as const;
  page.line(card.companyName, { ...line, y: top + 22, size: 9, color: FAINT });
  page.line(card.name, { ...line, y: top + 200, size: 13, weight: 'bold' });
  page.line(card.code, { ...line, y: top + 224, size: 10, color: FAINT });
}

async function chosenEmployees({
  db,
  body,
}: Call<typeof printBadges>): Promise<Pick<EmployeeRow, 'id' | 'name' | 'code'>[]> {
  const everyone = await db
    .selectFrom('employees')
    .select(['id', 'name', 'code', 'locationId', 'deactivatedAt'])
    .orderBy('nameKey')
    .execute();
  const ids = body.employeeIds && new Set(body.employeeIds);
  const named = everyone.filter(({ id }) => !ids || ids.has(id));
  if (ids && named.length < ids.size) throw invalidField('employeeIds', 'not_a_choice');
  const { locations } = await companyFacts(db);
  if (body.locationId && !locations.has(body.locationId))
    throw invalidField('locationId', 'not_a_choice');
  return named
    .filter(({ deactivatedAt }) => deactivatedAt === null)
    .filter(({ locationId }) => !body.locationId || locationId === body.locationId);
}

export async function badgeSheet(call: Call<typeof printBadges>): Promise<Download> {
  const { db, services } = call;
  const employees = await chosenEmployees(call);
  if (employees.length === 0) throw new Problem(409, 'no_badges_to_print');

  const tokens = await ensureBadges(
    call,
    employees.map(({ id }) => id),
  );
  const { company } = await companyFacts(db);
  const { default: qrcode } = await import('qrcode');
  return pdfDownload(services.assetsDir, {
    name: 'badges',
    size: 'A4',
    pages: chunk(employees, ACROSS * DOWN),
    async drawPage(page, some) {
      for (const [place, { id, name, code }] of some.entries()) {
        const { modules } = qrcode.create(found(tokens.get(id)));
        drawCard(page, { companyName: company.name, name, code, modules }, place);
        await nextTurn();
      }
    },
  });
}
