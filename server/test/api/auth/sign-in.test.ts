import { changePassword, getMe, signIn, signUp, type CompanyChoice } from '@paband/core/api/auth';
import { getCompany, updateCompany } from '@paband/core/api/company';
import { describe, expect, it } from 'vitest';
import { hire, sampleCompany, TEST_PASSWORD } from '../../../../dev/sample-company';
import { useTestServer } from '../../support/test-server';
import { invite, NEW_PASSWORD, newVisitor, trySignIn } from './accounts';

const server = useTestServer();

function trySignUp(fields: object) {
  const body = {
    companyName: 'Chenab Mills',
    ownerName: 'Sana',
    password: TEST_PASSWORD,
    ...fields,
  };
  return server.api.send(signUp, { body, headers: newVisitor() });
}

describe('sign-up', () => {
  it('makes a company with safe settings and signs its admin in', async () => {
    const { owner, admin } = await sampleCompany(server.api);
    expect(owner).toMatchObject({ role: 'admin', employeeId: null, status: 'active' });
    expect(await admin.call(getMe)).toEqual(owner);
    expect(await admin.call(getCompany)).toMatchObject({
      id: owner.companyId,
      country: 'PK',
      currency: 'PKR',
      timezone: 'Asia/Karachi',
      mapEnabled: false,
      retentionDays: 90,
    });
  });

  it('stores the password as Argon2id', async () => {
    const { owner } = await sampleCompany(server.api);
    const db = server.services.database.forCompany(owner.companyId);
    const user = await db.selectFrom('users').selectAll().executeTakeFirstOrThrow();
    expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });

  it('names every bad field', async () => {
    const reply = await trySignUp({ companyName: ' ', email: 'sana@', password: 'short' });
    expect(reply).toMatchObject({
      status: 422,
      body: {
        errors: {
          companyName: 'Fill this in.',
          email: 'Enter a valid e-mail address.',
          password: 'Use at least 8 characters.',
        },
      },
    });
  });

  it('makes one company of a form that is sent twice at once', async () => {
    const replies = await Promise.all(
      ['twice@example.com', 'Twice@Example.com'].map(email =>
        trySignUp({ email, companyName: 'Twice' }),
      ),
    );
    expect(replies.map(reply => reply.status).sort()).toEqual([201, 422]);
    const companies = server.services.database.acrossCompanies.selectFrom('companies');
    expect(await companies.selectAll().where('name', '=', 'Twice').execute()).toHaveLength(1);
  });
});

describe('sign-in', () => {
  it('takes an e-mail address in any case', async () => {
    const { owner } = await sampleCompany(server.api);
    const reply = await trySignIn(server.api, ` ${owner.email?.toUpperCase()} `);
    expect(reply).toMatchObject({ status: 200, body: { user: owner } });
  });

  it('takes a mobile number as people type it', async () => {
    const worker = await hire(await sampleCompany(server.api), { phone: '03001234567' });
    for (const typed of ['0300-1234567', '+92 300 1234567', '923001234567', '۰۳۰۰۱۲۳۴۵۶۷']) {
      const reply = await trySignIn(server.api, typed);
      expect(reply.body).toMatchObject({ user: { employeeId: worker.id } });
    }
  });

  it('takes an Urdu password however the keyboard composes its letters', async () => {
    await trySignUp({ email: 'urdu@example.com', password: 'آم اور آڑو'.normalize('NFC') });
    const reply = await trySignIn(server.api, 'urdu@example.com', 'آم اور آڑو'.normalize('NFD'));
    expect(reply.status).toBe(200);
  });

  it('answers a wrong password, a stranger and an unused invite alike', async () => {
    const company = await sampleCompany(server.api);
    const invited = await invite(company);
    const wrong = await trySignIn(server.api, company.owner.email, NEW_PASSWORD);
    expect(wrong).toMatchObject({ status: 401, body: { code: 'wrong_credentials' } });
    expect((await trySignIn(server.api, 'nobody@example.com')).body).toEqual(wrong.body);
    expect((await trySignIn(server.api, invited.phone)).body).toEqual(wrong.body);
  });

  it('lets the password pick between two companies, and takes the newer or asks when it fits both', async () => {
    const phone = '03111234567';
    const [mill, shop] = [await sampleCompany(server.api), await sampleCompany(server.api)];
    await shop.admin.call(updateCompany, { body: { name: 'Anarkali Cloth' } });
    const atShop = await hire(shop, { phone });
    server.clock.advance(1000);
    const atMill = await hire(mill, { phone });

    expect((await trySignIn(server.api, phone)).body).toMatchObject({
      user: { employeeId: atMill.id },
    });
    const asking = { email: phone, password: TEST_PASSWORD, canChoose: true };
    expect(await server.api.send(signIn, { body: asking })).toMatchObject({
      status: 409,
      body: {
        code: 'choose_company',
        companies: [
          { id: atShop.companyId, name: 'Anarkali Cloth' },
          { id: atMill.companyId, name: 'Ravi Textiles' },
        ],
      },
    });
    const at = ({ companyId }: { companyId: string }) => ({ body: { ...asking, companyId } });
    expect((await server.api.call(signIn, at(atShop))).user.employeeId).toBe(atShop.id);

    await atMill.api.call(changePassword, {
      body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD },
    });
    expect((await trySignIn(server.api, phone)).body).toMatchObject({
      user: { employeeId: atShop.id },
    });
    expect((await server.api.send(signIn, at(atMill))).status).toBe(401);
  });

  it('never guesses between colleagues who share a phone and a password', async () => {
    const company = await sampleCompany(server.api);
    const { phone } = await hire(company, { name: 'Akbar' });
    const younger = await hire(company, { name: 'Asghar', phone });
    const { companies } = (await trySignIn(server.api, phone)).body as {
      companies: CompanyChoice[];
    };
    expect(companies.map(choice => choice.userName)).toEqual(['Akbar', 'Asghar']);

    const body = { email: phone, password: TEST_PASSWORD, userId: companies[1]?.userId };
    expect((await server.api.call(signIn, { body })).user.employeeId).toBe(younger.id);
  });
});
