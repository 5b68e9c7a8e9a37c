import { importEmployees } from '@paband/core/api/employee-import';
import { MINUTE } from '@paband/core/time/dates';
import FileUp from 'lucide-react-native/icons/file-up';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { Grid } from '../../components/layout/Grid';
import { Page } from '../../components/layout/Page';
import { useApiMutation } from '../../hooks/useApiMutation';
import { errorText } from '../../i18n/error-text';
import { go } from '../../navigation/go';
import { files } from '../../services/files/files';
import { ImportErrors } from './ImportErrors';
import { ImportGuide } from './ImportGuide';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { WorkplaceGate } from './WorkplaceGate';

const UPLOAD_TIMEOUT = 5 * MINUTE;

/** Keeps the buttons a sensible width under a table as wide as the window. */
function Buttons({ children }: PropsWithChildren): ReactElement {
  return (
    <View style={{ alignSelf: 'center', maxWidth: 700, width: '100%' }}>
      <Grid minWidth={260} gap="sm">
        {children}
      </Grid>
    </View>
  );
}

export function ImportScreen(): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const preview = useApiMutation(importEmployees);
  const adding = useApiMutation(importEmployees);
  const report = adding.data ?? preview.data;
  const failure = adding.error ?? preview.error;
  const ready = report?.errorCount === 0 ? report.items.length : 0;

  async function chooseFile(): Promise<void> {
    const file = await files.pickSpreadsheet();
    if (!file) return;
    adding.reset();
    preview.mutate({ form: [['file', file]], query: { dryRun: true }, timeoutMs: UPLOAD_TIMEOUT });
  }

  if (adding.data?.errorCount === 0) {
    const done = <Button label={t('common:action.done')} onPress={() => go.to('Employees')} />;
    return (
      <Page key="done" width="full" footer={<Buttons>{done}</Buttons>}>
        <ImportResult items={adding.data.items} />
      </Page>
    );
  }

  const buttons = (
    <Buttons>
      {ready > 0 && (
        <Button
          label={t('import.confirm', { count: ready })}
          loading={adding.isPending}
          onPress={() => adding.mutate({ ...preview.variables, query: { dryRun: false } })}
        />
      )}
      <Button
        icon={FileUp}
        variant={ready > 0 ? 'secondary' : 'primary'}
        label={t(report ? 'import.chooseAgain' : 'import.choose')}
        loading={preview.isPending}
        disabled={adding.isPending}
        onPress={() => void chooseFile().catch(toast.failure)}
      />
    </Buttons>
  );
  const controls = (
    <>
      {failure && <Banner tone="danger" message={errorText(failure)} />}
      {buttons}
    </>
  );

  return (
    <Page width={report ? 'full' : 'medium'} footer={report && controls}>
      <WorkplaceGate>
        {workplace => {
          if (report?.errorCount) return <ImportErrors report={report} />;
          if (report) return <ImportPreview report={report} workplace={workplace} />;
          return (
            <>
              <ImportGuide />
              {controls}
            </>
          );
        }}
      </WorkplaceGate>
    </Page>
  );
}
