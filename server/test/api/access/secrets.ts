import { strFromU8, unzipSync } from 'fflate';
import type { ApiReply } from '../../../../dev/api-client';
import { TEST_PASSWORD } from '../../../../dev/sample-company';
import { pdfPages } from '../../pdf/read-pdf';
import type { CallerName } from './outcomes';
import type { Workplace } from './workplace';

const STAFF = ['employee', 'colleague', 'manager', 'otherManager', 'admin'] as const;
const TEAM: CallerName[] = ['employee', 'colleague'];

interface Secret {
  name: string;
  value: unknown;
  readers: CallerName[];
}

function secretsOf(place: Workplace): Secret[] {
  const named = (whose: string, readers: CallerName[], values: object) =>
    Object.entries(values).map(([name, value]) => ({ name: `${whose} ${name}`, value, readers }));

  const personal = STAFF.flatMap(who => {
    const { id, name, phone, cnic, qrToken, monthlySalaryPaisa, ...records } = place[who];
    const own: CallerName[] = [who, 'admin'];
    const supervised: CallerName[] = TEAM.includes(who) ? [...own, 'manager'] : own;
    // A team knows its manager, and a kiosk knows whose badge it was shown.
    const acquainted: CallerName[] = [...supervised, ...(who === 'manager' ? TEAM : [])];
    if (who === 'employee') acquainted.push('kiosk', 'formerKiosk');
    return [
      ...named(who, acquainted, { id }),
      ...named(who, [...acquainted, 'kiosk'], { name }),
      ...named(who, supervised, {
        phone,
        punch: records.punch.id,
        correction: records.correction.reason,
        leave: records.leave.reason,
      }),
      ...named(who, own, { cnic, qrToken, salary: `${monthlySalaryPaisa / 100}(00)?` }),
    ];
  });
  return [
    ...personal,
    ...named('employee', ['employee', 'admin'], { payslip: place.payslip.id }),
    ...named('leaver', ['leaver', 'admin'], { id: place.leaver.id, cnic: place.leaver.cnic }),
    ...named('company', [...STAFF, 'kiosk'], { id: place.owner.companyId }),
    ...named('any', [], { password: TEST_PASSWORD, hash: 'argon2id', code: place.resetCode }),
  ];
}

/** What a person would find in an answer: in JSON, a PDF, a spreadsheet or a zip file. */
async function wordsIn({ body, headers }: ApiReply) {
  if (!Buffer.isBuffer(body)) return JSON.stringify(body ?? '');
  const mediaType = headers.get('content-type')!;
  if (mediaType.endsWith('pdf')) return (await pdfPages(body)).join(' ').replaceAll(',', '');
  if (!/zip|sheet/.test(mediaType)) return body.toString();
  const entries = Object.values(unzipSync(body));
  return entries.map(entry => strFromU8(entry)).join(' ');
}

/** The names of all that an answer holds and this reader may not know. */
export async function leaksIn(
  reply: ApiReply,
  reader: CallerName,
  { ours, theirs }: { ours: Workplace; theirs: Workplace },
) {
  const [own, other, role] =
    reader === 'otherCompany' ? [theirs, ours, 'admin' as const] : [ours, theirs, reader];
  const forbidden = [
    ...secretsOf(own).filter(({ readers }) => !readers.includes(role)),
    ...secretsOf(other).map(secret => ({ ...secret, name: `another company's ${secret.name}` })),
  ];
  const words = await wordsIn(reply);
  return forbidden.filter(({ value }) => RegExp(`\\b${value}\\b`).test(words)).map(s => s.name);
}
