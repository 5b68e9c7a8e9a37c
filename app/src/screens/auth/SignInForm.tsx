import { signIn, type CompanyChoice } from '@paband/core/api/auth';
import type { Part } from '@paband/core/api/endpoint';
import Building from 'lucide-react-native/icons/building';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { Form } from '../../components/forms/Form';
import { PasswordField } from '../../components/forms/PasswordField';
import { Dialog } from '../../components/modals/Dialog';
import { DialogChoice } from '../../components/modals/DialogChoice';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { ApiError } from '../../services/api/api-error';
import { callApi } from '../../services/api/client';
import { saveSession } from '../../services/session/session';
import { LoginField } from './LoginField';

async function enter(body: Part<typeof signIn, 'body'>): Promise<void> {
  await saveSession(await callApi(signIn, { body: { ...body, canChoose: true } }));
}

export function SignInForm(): ReactElement {
  const { t } = useTranslation('auth');
  const [companies, setCompanies] = useState<CompanyChoice[]>([]);
  const form = useSchemaForm(signIn.body, { email: '', password: '' }, values =>
    enter(values).catch((error: unknown) => {
      if (!(error instanceof ApiError) || error.code !== 'choose_company') throw error;
      setCompanies(error.problem.companies as CompanyChoice[]);
    }),
  );

  function choose(userId: string): void {
    setCompanies([]);
    form
      .handleSubmit(values => enter({ ...values, userId }))()
      .catch(toast.failure);
  }

  return (
    <>
      <Form form={form} submitLabel={t('signIn.title')} freeToLeave>
        <LoginField form={form} name="email" />
        <PasswordField form={form} name="password" label={t('field.password')} />
      </Form>
      <Dialog
        open={companies.length > 0}
        title={t('signIn.whichAccount')}
        onClose={() => setCompanies([])}
      >
        {companies.map(({ name, userId, userName }) => (
          <DialogChoice
            key={userId}
            icon={Building}
            label={name}
            consequence={userName}
            onPress={() => choose(userId)}
          />
        ))}
      </Dialog>
    </>
  );
}
