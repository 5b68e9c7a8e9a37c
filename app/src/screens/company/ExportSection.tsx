import { exportCompany } from '@paband/core/api/company';
import { HOUR, localDate } from '@paband/core/time/dates';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { toast } from '../../components/feedback/toast';
import { Toggle } from '../../components/inputs/Toggle';
import { Section } from '../../components/layout/Section';
import { Text } from '../../components/texts/Text';
import { callApi } from '../../services/api/client';
import { files } from '../../services/files/files';

async function saveExport(media: boolean): Promise<void> {
  const zip = await callApi(exportCompany, { query: { media }, timeoutMs: HOUR });
  await files.save(`paband-${localDate(Date.now())}.zip`, zip);
}

export function ExportSection(): ReactElement {
  const { t } = useTranslation('company');
  const [media, setMedia] = useState(true);
  const saving = useMutation({ mutationFn: saveExport, onError: error => toast.failure(error) });
  return (
    <Section title={t('export.title')}>
      <Card gap="md">
        <Text color="muted">{t('export.intro')}</Text>
        <Toggle
          kind="checkbox"
          label={t('export.media')}
          hint={t('export.mediaHint')}
          value={media}
          onChange={setMedia}
        />
        <Button
          compact
          variant="secondary"
          icon={Download}
          label={t('export.submit')}
          loading={saving.isPending}
          onPress={() => saving.mutate(media)}
        />
      </Card>
    </Section>
  );
}
