import { type Employee, listEmployees } from '@paband/core/api/employees';
import type { Part } from '@paband/core/api/endpoint';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../hooks/useApiList';
import { QueryView } from '../feedback/QueryView';
import { ListCard } from '../lists/ListCard';
import { ShowMore } from '../lists/ShowMore';
import { Text } from '../texts/Text';

const AT_A_TIME = 8;

export type EmployeeFilter = Part<typeof listEmployees, 'query'>;

interface Props {
  filter: EmployeeFilter;
  /** One row, with its key. */
  children: (employee: Employee) => ReactElement | false;
}

export function EmployeeMatches({ filter, children }: Props): ReactElement {
  const { t } = useTranslation('people');
  const matches = useApiList(listEmployees, { query: { ...filter, limit: AT_A_TIME } });
  return (
    <QueryView query={matches}>
      {({ items }) => (
        <>
          {items.length > 0 ? (
            <ListCard>{items.map(employee => children(employee))}</ListCard>
          ) : (
            <Text color="muted">{t('picker.nobody')}</Text>
          )}
          <ShowMore query={matches} />
        </>
      )}
    </QueryView>
  );
}
