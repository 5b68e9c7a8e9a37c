import type { acceptInvite, confirmReset } from '@paband/core/api/auth';
import { CODE_LENGTH } from '@paband/core/input/identifiers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../../components/forms/CodeField';
import { Form } from '../../components/forms/Form';
import { PasswordField } from '../../components/forms/PasswordField';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { callApi } from '../../services/api/client';
import { saveSession } from '../../services/session/session';

interface Props {
  endpoint: typeof acceptInvite | typeof confirmReset;
  codeLabel: string;
}

export function CodeAndPasswordForm({ endpoint, codeLabel }: Props): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const form = useSchemaForm(endpoint.body, { code: '', password: '' }, async body =>
    saveSession(await callApi(endpoint, { body })),
  );
  return (
    <Form form={form} submitLabel={t('common:action.continue')} freeToLeave>
      <CodeField form={form} name="code" label={codeLabel} length={CODE_LENGTH} autoFocus />
      <PasswordField
        form={form}
        name="password"
        label={t('field.newPassword')}
        hint={t('field.passwordHint')}
        isNew
      />
    </Form>
  );
}
