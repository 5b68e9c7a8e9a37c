import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { QuestionHost } from '../../../src/components/modals/QuestionHost';
import { SignOutRow } from '../../../src/screens/profile/SignOutRow';
import { leaveAccount } from '../../../src/services/account/leave-account';
import { useQueue } from '../../../src/services/queue/device-queue';
import { LookProvider } from '../../../src/themes/LookProvider';

jest.mock('../../../src/services/account/leave-account');

const PATIENT = { timeout: 30_000 };
const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name }, PATIENT));

test('signing out warns of punches that have not been sent', async () => {
  const sent = { kind: 'punch', result: { syncState: 'synced' } };
  useQueue.setState({ entries: [sent, { kind: 'punch' }, { kind: 'punch' }] });
  render(
    <LookProvider>
      <SignOutRow />
      <QuestionHost />
    </LookProvider>,
  );
  await press('Sign out');
  await screen.findByText('2 punches have not been sent', {}, PATIENT);
  await press('Stay signed in');

  await press('Sign out');
  expect(leaveAccount).not.toHaveBeenCalled();
  await press('Sign out anyway');
  await waitFor(() => expect(leaveAccount).toHaveBeenCalledTimes(1), PATIENT);
});
