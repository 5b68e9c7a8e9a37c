import type { Enrollment } from '@paband/core/api/enrollments';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Avatar } from '../../components/cards/Avatar';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { go } from '../../navigation/go';

export function EnrolledStep({
  name,
  enrollment,
}: {
  name: string;
  enrollment: Enrollment;
}): ReactElement {
  const { t } = useTranslation(['verification', 'common']);
  const { kind, possibleDoubles } = enrollment;
  return (
    <>
      <EmptyState icon={CircleCheck} title={t(`${kind}.done`)} message={t('done', { name })} />
      {possibleDoubles.length > 0 && (
        <>
          <Banner tone="warning" title={t('doubles.title')} message={t('doubles.message')} />
          <ListCard>
            {possibleDoubles.map(double => (
              <ListRow
                key={double.employeeId}
                role="link"
                leading={<Avatar name={double.name} />}
                title={double.name}
                onPress={() => go.to('Employee', { id: double.employeeId })}
              />
            ))}
          </ListCard>
        </>
      )}
      <Button label={t('common:action.done')} onPress={go.back} />
    </>
  );
}
