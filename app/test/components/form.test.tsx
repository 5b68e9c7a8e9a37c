import { cnic, date, oneOf, whole } from '@paband/core/input/fields';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { object } from 'yup';
import { DateTimeField } from '../../src/components/forms/DateTimeField';
import { Form } from '../../src/components/forms/Form';
import { NumberField } from '../../src/components/forms/NumberField';
import { SelectField } from '../../src/components/forms/SelectField';
import { TextField } from '../../src/components/forms/TextField';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { ApiError } from '../../src/services/api/api-error';
import { LookProvider } from '../../src/themes/LookProvider';

const schema = object({
  cnic: cnic.required(),
  paisa: whole(0, 1e10, 'salary_range').required(),
  role: oneOf(['admin']),
  leftOn: date.nullable(),
});

function Sample({ save }) {
  const form = useSchemaForm(schema, { role: 'admin', leftOn: '2026-11-05' }, save);
  return (
    <Form form={form}>
      <SelectField
        form={form}
        name="role"
        label="Role"
        options={[{ value: 'admin', label: 'Admin' }]}
      />
      <DateTimeField form={form} name="leftOn" label="Left on" mode="date" optional />
      <TextField form={form} name="cnic" label="CNIC" />
      <NumberField form={form} name="paisa" label="Salary" kind="rupees" />
    </Form>
  );
}

function fillIn(save, { id = '35202-1234567-1', salary = '60000' } = {}) {
  render(
    <LookProvider>
      <Sample save={save} />
    </LookProvider>,
  );
  fireEvent.changeText(screen.getByLabelText('CNIC'), id);
  fireEvent.changeText(screen.getByLabelText('Salary'), salary);
}

const PATIENT = { timeout: 30_000 };
const press = name => fireEvent.press(screen.getByRole('button', { name }));
const shown = text => screen.findByText(text, {}, PATIENT);

test('sends tidied values once, however often Save is pressed', async () => {
  const save = jest.fn(() => new Promise(() => {}));
  fillIn(save, { salary: 'Rs ۱,۵۰,۰۰۰' });
  press('Clear');
  press('Save');
  fireEvent(screen.getByLabelText('Salary'), 'submitEditing');
  await waitFor(() => expect(save).toHaveBeenCalled(), PATIENT);
  expect(save.mock.calls).toEqual([
    [{ cnic: '3520212345671', paisa: 15_000_000, role: 'admin', leftOn: null }],
  ]);
});

test('bad input gets a message at its field and stays as typed', async () => {
  const save = jest.fn();
  fillIn(save, { id: '352021234567', salary: '60.000' });
  press('Save');
  await shown('A CNIC has 13 digits.');
  expect(screen.getByLabelText('Salary')).toHaveProp('aria-invalid', true);
  expect(screen.getByLabelText('Salary')).toHaveDisplayValue('60.000');
  expect(save).not.toHaveBeenCalled();
});

test('a refusal lands at its field, or in the banner when the form has no such field', async () => {
  const errors = { cnic: 'Someone has this CNIC.', code: 'The code is taken.' };
  fillIn(() => Promise.reject(new ApiError({ status: 422, code: 'invalid', detail: '', errors })));
  press('Save');
  await shown(errors.code);
  expect(screen.getByLabelText('CNIC')).toHaveProp('accessibilityHint', errors.cnic);
});

test('a failed save says so and can be tried again', async () => {
  const save = jest.fn().mockRejectedValue(new Error('internal detail'));
  fillIn(save);
  press('Save');
  await shown('Something went wrong. Please try again.');
  press('Save');
  await shown('Something went wrong. Please try again.');
  expect(save).toHaveBeenCalledTimes(2);
});

test("the server's word on a field stands until that field is edited", async () => {
  const errors = { cnic: 'Someone has this CNIC.' };
  fillIn(() => Promise.reject(new ApiError({ status: 422, code: 'invalid', detail: '', errors })));
  press('Save');
  await shown(errors.cnic);
  const [id, salary] = ['CNIC', 'Salary'].map(label => screen.getByLabelText(label));
  fireEvent.changeText(salary, '60.000');
  await waitFor(() => expect(salary).toHaveProp('aria-invalid', true), PATIENT);
  expect(id).toHaveProp('accessibilityHint', errors.cnic);
  fireEvent.changeText(id, '3520212345672');
  await waitFor(() => expect(screen.queryByText(errors.cnic)).toBeNull(), PATIENT);
});
