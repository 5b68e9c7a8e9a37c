import { changePassword } from '@paband/core/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { Form } from '../../components/forms/Form';
import { PasswordField } from '../../components/forms/PasswordField';
import { Page } from '../../components/layout/Page';
import { Text } from '../../components/texts/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { go } from '../../navigation/go';
import { callApi } from '../../services/api/client';

const EMPTY = { currentPassword: '', newPassword: '' };

export function PasswordScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const form = useSchemaForm(changePassword.body, EMPTY, async body => {
    await callApi(changePassword, { body });
    toast.success(t('password.changed'));
    go.back();
  });
  return (
    <Page width="narrow">
      <Text color="muted">{t('password.intro')}</Text>
      <Form form={form}>
        <PasswordField form={form} name="currentPassword" label={t('password.current')} />
        <PasswordField
          form={form}
          name="newPassword"
          label={t('auth:field.newPassword')}
          hint={t('auth:field.passwordHint')}
          isNew
        />
      </Form>
    </Page>
  );
}
