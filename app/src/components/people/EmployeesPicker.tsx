import { listEmployees } from '@paband/core/api/employees';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { callApi } from '../../services/api/client';
import { Button } from '../buttons/Button';
import { toast } from '../feedback/toast';
import { FieldFrame } from '../inputs/FieldFrame';
import type { InputProps } from '../inputs/model';
import { SearchBox } from '../inputs/SearchBox';
import { Toggle } from '../inputs/Toggle';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';
import { type EmployeeFilter, EmployeeMatches } from './EmployeeMatches';
import { LocationFilter } from './LocationFilter';

async function everyMatch(query: EmployeeFilter): Promise<string[]> {
  const { items, nextCursor } = await callApi(listEmployees, { query });
  const rest = nextCursor ? await everyMatch({ ...query, cursor: nextCursor }) : [];
  return [...items.map(employee => employee.id), ...rest];
}

/** Ticks any number of active employees. Ticks stay when the search changes. */
export function EmployeesPicker({ value, onChange, ...frame }: InputProps<string[]>): ReactElement {
  const { t } = useTranslation('people');
  const [search, setSearch] = useState('');
  const [locationId, setLocationId] = useState<string>();
  const filter: EmployeeFilter = { status: 'active', search, locationId };
  const add = (ids: string[]): void => onChange([...new Set([...value, ...ids])]);
  const remove = (id: string): void => onChange(value.filter(other => other !== id));
  const selectAll = useMutation({
    mutationFn: everyMatch,
    onSuccess: add,
    onError: error => toast.failure(error),
  });

  return (
    <FieldFrame {...frame}>
      <Stack gap="sm" role="group" aria-label={frame.label}>
        <SearchBox label={t('search')} onSearch={setSearch} />
        <LocationFilter value={locationId} onChange={setLocationId} />
        <Row wrap gap="none">
          <Stack grow>
            <Text color="muted">{t('picker.selected', { count: value.length })}</Text>
          </Stack>
          {value.length > 0 && (
            <Button variant="link" label={t('picker.selectNone')} onPress={() => onChange([])} />
          )}
          <Button
            variant="link"
            label={t('picker.selectAll')}
            loading={selectAll.isPending}
            onPress={() => selectAll.mutate(filter)}
          />
        </Row>
        <EmployeeMatches filter={filter}>
          {({ id, name, code }) => (
            <Toggle
              key={id}
              inList
              kind="checkbox"
              label={name}
              hint={code}
              value={value.includes(id)}
              onChange={ticked => (ticked ? add([id]) : remove(id))}
            />
          )}
        </EmployeeMatches>
      </Stack>
    </FieldFrame>
  );
}
