import {
  getImportTemplate,
  OPTIONAL_COLUMNS,
  REQUIRED_COLUMNS,
} from '@paband/core/api/employee-import';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { Chip } from '../../components/cards/Chip';
import { toast } from '../../components/feedback/toast';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/texts/Text';
import { callApi } from '../../services/api/client';
import { files } from '../../services/files/files';

async function saveTemplate(): Promise<void> {
  await files.save(
    'employees.xlsx',
    await callApi(getImportTemplate, { query: { format: 'xlsx' } }),
  );
}

function ColumnNames({ title, names }: { title: string; names: readonly string[] }): ReactElement {
  return (
    <Stack gap="sm">
      <Text weight="medium">{title}</Text>
      <Row wrap gap="xs">
        {names.map(name => (
          <Chip key={name} label={name} />
        ))}
      </Row>
    </Stack>
  );
}

export function ImportGuide(): ReactElement {
  const { t } = useTranslation('people');
  const template = useMutation({
    mutationFn: saveTemplate,
    onError: error => toast.failure(error),
  });
  return (
    <Section title={t('import.introTitle')} hint={t('import.intro')}>
      <Card gap="lg">
        <ColumnNames title={t('import.required')} names={REQUIRED_COLUMNS} />
        <ColumnNames title={t('import.optional')} names={OPTIONAL_COLUMNS} />
        <Text color="muted">{t('import.columnsHint')}</Text>
        <Stack align="start">
          <Button
            compact
            variant="secondary"
            icon={Download}
            label={t('import.template')}
            loading={template.isPending}
            onPress={() => template.mutate()}
          />
        </Stack>
      </Card>
    </Section>
  );
}
