import { fireEvent, render, screen } from '@testing-library/react-native';
import { SignInScreen } from '../../../src/screens/auth/SignInScreen';
import { serverAddressInput } from '../../../src/services/account/server-address';
import { exchange } from '../../../src/services/api/transport';
import { restoreSession, useSession } from '../../../src/services/session/session';
import { LookProvider } from '../../../src/themes/LookProvider';

jest.mock('../../../src/services/api/transport');

const PATIENT = { timeout: 30_000 };
const OURS = 'https://hr.example.com';

test.each([
  ['hr.example.com', OURS],
  [' HR.Example.com/ ', OURS],
  ['https://hr.example.com/app/invite', OURS],
  ['http://192.0.2.7:۳۰۰۰', 'http://192.0.2.7:3000'],
])('reads the server address %j', (address, origin) => {
  expect(serverAddressInput.validateSync({ address })).toEqual({ address: origin });
});

test.each(['my office', 'sana@example.com', 'ftp://example.com', 'https://'])(
  'refuses %j as a server address',
  address => {
    expect(() => serverAddressInput.validateSync({ address })).toThrow('server_address_format');
  },
);

test('a phone with no server asks for one, and keeps only one that answers', async () => {
  jest
    .mocked(exchange)
    .mockImplementation(async (_health, { serverUrl }) =>
      serverUrl === OURS ? { status: 'ok', time: '2026-12-14T04:00:00.000Z' } : { up: true },
    );
  useSession.setState({ serverUrl: '' });
  render(
    <LookProvider>
      <SignInScreen />
    </LookProvider>,
  );
  function enter(address) {
    fireEvent.changeText(screen.getByLabelText('Server address'), address);
    fireEvent.press(screen.getByRole('button', { name: 'Check and save' }));
  }
  expect(screen.queryByLabelText('Password')).toBeNull();

  fireEvent.press(screen.getByText('Not chosen yet'));
  enter('shop.example.com');
  await screen.findByText(/No Paband server answered there/, {}, PATIENT);
  expect(useSession.getState().serverUrl).toBe('');

  enter('hr.example.com');
  await screen.findByLabelText('Password', {}, PATIENT);
  screen.unmount();
  await restoreSession();
  expect(useSession.getState().serverUrl).toBe(OURS);
});
