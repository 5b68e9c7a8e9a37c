import { deleteCompany } from '@paband/core/api/company';
import { HOUR } from '@paband/core/time/dates';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { toast } from '../../components/feedback/toast';
import { Form } from '../../components/forms/Form';
import { PasswordField } from '../../components/forms/PasswordField';
import { Section } from '../../components/layout/Section';
import { Sheet } from '../../components/modals/Sheet';
import { Text } from '../../components/texts/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { callApi } from '../../services/api/client';
import { endSession } from '../../services/session/session';

function DeletionForm(): ReactElement {
  const { t } = useTranslation('company');
  const form = useSchemaForm(deleteCompany.body, { password: '' }, async body => {
    await callApi(deleteCompany, { body, timeoutMs: HOUR });
    await endSession();
    toast.success(t('delete.done'));
  });
  return (
    <Form form={form} submitLabel={t('delete.confirm')} danger freeToLeave>
      <Text>{t('delete.consequence')}</Text>
      <PasswordField form={form} name="password" label={t('delete.password')} />
    </Form>
  );
}

export function DeleteCompanySection({ name }: { name: string }): ReactElement {
  const { t } = useTranslation('company');
  const [open, setOpen] = useState(false);
  return (
    <Section title={t('delete.title')}>
      <Card gap="md">
        <Text color="muted">{t('delete.intro')}</Text>
        <Button compact variant="danger" label={t('delete.open')} onPress={() => setOpen(true)} />
      </Card>
      <Sheet open={open} title={t('delete.question', { name })} onClose={() => setOpen(false)}>
        <DeletionForm />
      </Sheet>
    </Section>
  );
}
