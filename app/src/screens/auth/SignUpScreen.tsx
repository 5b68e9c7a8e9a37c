import { signUp } from '@paband/core/api/auth';
import Building from 'lucide-react-native/icons/building';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Form } from '../../components/forms/Form';
import { PasswordField } from '../../components/forms/PasswordField';
import { TextField } from '../../components/forms/TextField';
import { Text } from '../../components/texts/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { callApi } from '../../services/api/client';
import { saveSession } from '../../services/session/session';
import { WelcomePage } from './WelcomePage';

const EMPTY = { companyName: '', ownerName: '', email: '', password: '' };

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(signUp.body, EMPTY, async body =>
    saveSession(await callApi(signUp, { body })),
  );
  return (
    <WelcomePage>
      <Text color="muted">{t('signUp.intro')}</Text>
      <Form form={form} submitLabel={t('signUp.submit')}>
        <TextField
          form={form}
          name="companyName"
          label={t('field.companyName')}
          icon={Building}
          autoCapitalize="words"
        />
        <TextField
          form={form}
          name="ownerName"
          label={t('field.ownerName')}
          icon={User}
          autoCapitalize="words"
          autoComplete="name"
        />
        <TextField
          form={form}
          name="email"
          label={t('field.email')}
          icon={Mail}
          inputMode="email"
          autoComplete="email"
        />
        <PasswordField
          form={form}
          name="password"
          label={t('field.password')}
          hint={t('field.passwordHint')}
          isNew
        />
      </Form>
    </WelcomePage>
  );
}
