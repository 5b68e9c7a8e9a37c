import { deleteEnrollment, type Enrollment, listEnrollments } from '@paband/core/api/enrollments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { QueryView } from '../../components/feedback/QueryView';
import { toast } from '../../components/feedback/toast';
import { Section } from '../../components/layout/Section';
import { confirm } from '../../components/modals/ask';
import { Text } from '../../components/texts/Text';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatDateTimeAt } from '../../i18n/format';

function ConsentCard({ enrollment }: { enrollment: Enrollment }): ReactElement {
  const { t } = useTranslation('profile');
  const removal = useApiMutation(deleteEnrollment);
  const { employeeId, kind, consentAt } = enrollment;

  async function withdraw(): Promise<void> {
    const sure = await confirm({
      title: t(`consent.${kind}.question`),
      message: t('consent.consequence'),
      confirmLabel: t('consent.confirm'),
      danger: true,
    });
    if (!sure) return;
    await removal.mutateAsync({ params: { id: employeeId, kind } });
    toast.success(t('consent.withdrawn'));
  }

  return (
    <Card gap="md">
      <Text>{t(`consent.${kind}.given`, { when: formatDateTimeAt(consentAt) })}</Text>
      <Button
        compact
        variant="danger"
        label={t(`consent.${kind}.withdraw`)}
        loading={removal.isPending}
        onPress={() => void withdraw().catch(toast.failure)}
      />
    </Card>
  );
}

export function ConsentSection({ employeeId }: { employeeId: string }): ReactElement {
  const { t } = useTranslation('profile');
  const enrollments = useApiQuery(listEnrollments, { params: { id: employeeId } });
  return (
    <Section title={t('consent.title')}>
      <QueryView query={enrollments}>
        {({ items }) =>
          items.length === 0 ? (
            <Text color="muted">{t('consent.none')}</Text>
          ) : (
            items.map(enrollment => <ConsentCard key={enrollment.id} enrollment={enrollment} />)
          )
        }
      </QueryView>
    </Section>
  );
}
