import { act, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { go } from '../../src/navigation/go';
import { endSession, saveSession } from '../../src/services/session/session';

jest.mock('../../src/navigation/areas', () => jest.requireActual('./sample-areas'));
configure({ asyncUtilTimeout: 30_000 });

const heading = name => screen.findByRole('heading', { name });
const press = name => fireEvent.press(screen.getByRole('button', { name }));

async function startAs(user, home) {
  await saveSession({ accessToken: 'a', refreshToken: 'r', user: { id: 'u', ...user } });
  render(<App />);
  await heading(home);
}

async function editRecord() {
  await startAs({ role: 'admin' }, 'Board');
  act(() => go.to('Editor', { id: '7' }));
  await heading('Record 7');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Ayesha');
}

test.each([
  ['an employee', { role: 'employee', employeeId: 'e' }, ['Clock'], 1],
  ['a manager', { role: 'manager', employeeId: 'e' }, ['Clock', 'Board', 'More'], 1],
  ['an owner', { role: 'admin' }, ['Board', 'Employees', 'More'], 0],
])('the bar offers %s their own screens', async (_who, user, tabs, discs) => {
  await startAs(user, tabs[0]);
  const links = screen.getAllByRole('link');
  expect(links).toHaveLength(tabs.length);
  tabs.forEach((tab, index) => expect(links[index]).toHaveTextContent(tab));
  expect(screen.queryAllByRole('button', { name: 'Punch' })).toHaveLength(discs);
});

test('leaving an unsaved form asks first', async () => {
  await editRecord();
  press('Back');
  await heading('Discard your changes?');
  press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ayesha');
  press('Back');
  press('Discard');
  expect(await heading('Board')).toBeOnTheScreen();
});

test('a saved form leaves without a question', async () => {
  await editRecord();
  press('Save');
  expect(await heading('Board')).toBeOnTheScreen();
});

test('the end of a session returns to sign-in from anywhere', async () => {
  await editRecord();
  await act(() => endSession());
  expect(await heading('SignIn')).toBeOnTheScreen();
});
