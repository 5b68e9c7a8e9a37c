import { fireEvent, render, screen } from '@testing-library/react-native';
import { InviteCode } from '../../../src/screens/people/InviteCode';
import { useSession } from '../../../src/services/session/session';
import { LookProvider } from '../../../src/themes/LookProvider';
import { phone } from '../../support/native-mocks-phone';

test("an invite goes to the share sheet with its code and the company's server", () => {
  useSession.setState({ serverUrl: 'https://hr.example.com' });
  render(<InviteCode name="Ayesha" code="ACDEFGHJ" />, { wrapper: LookProvider });
  fireEvent.press(screen.getByRole('button', { name: 'Share the invite' }));
  expect(phone.shared).toMatchObject([
    { message: expect.stringMatching(/ACDE-FGHJ.*\nhttps:\/\/hr\.example\.com\/app\/invite$/) },
  ]);
});
