import Users from 'lucide-react-native/icons/users';
import { object, string } from 'yup';
import { Button } from '../../src/components/buttons/Button';
import { Form } from '../../src/components/forms/Form';
import { TextField } from '../../src/components/forms/TextField';
import { Page } from '../../src/components/layout/Page';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { go } from '../../src/navigation/go';

function Editor({ id }) {
  const form = useSchemaForm(object({ name: string() }), {}, () => go.back());
  return (
    <Page title={`Record ${id}`}>
      <Form form={form}>
        <TextField form={form} name="name" label="Name" />
      </Form>
    </Page>
  );
}

const menu = { icon: Users, group: 'people' };
const entry = (name, audience, rest) => ({
  name,
  path: name,
  audience,
  title: () => name,
  load: async () => Page,
  ...rest,
});

export const AREAS = [
  {
    punchDisc: () => <Button label="Punch" onPress={() => {}} />,
    screens: [
      entry('SignIn', ['signedOut']),
      entry('Clock', ['staff'], { menu }),
      entry('Board', ['manager', 'admin'], { menu }),
      entry('Employees', ['admin'], { menu }),
      entry('Editor', ['admin'], { load: async () => Editor }),
    ],
  },
];
