import { type Employee, getEmployee } from '@paband/core/api/employees';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { Button } from '../buttons/Button';
import { Touchable } from '../buttons/Touchable';
import { FieldBox } from '../inputs/FieldBox';
import { FieldFrame } from '../inputs/FieldFrame';
import type { InputProps } from '../inputs/model';
import { PickedValue } from '../inputs/PickedValue';
import { SearchBox } from '../inputs/SearchBox';
import { ListCard } from '../lists/ListCard';
import { ListRow } from '../lists/ListRow';
import { Dialog } from '../modals/Dialog';
import { type EmployeeFilter, EmployeeMatches } from './EmployeeMatches';

export interface EmployeePickerProps extends InputProps<string | null | undefined, string | null> {
  /** Offers "no one" as a choice with this label, such as "All employees". */
  emptyLabel?: string;
  filter?: EmployeeFilter;
  exceptId?: string;
}

/** Like a select, but it searches the server instead of listing everyone. */
export function EmployeePicker({
  value,
  onChange,
  emptyLabel,
  filter = { status: 'active' },
  exceptId,
  ...frame
}: EmployeePickerProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const [picked, setPicked] = useState<Employee>();
  const chosen = useApiQuery(
    getEmployee,
    { params: { id: value ?? '' } },
    { enabled: !!value, placeholderData: picked?.id === value ? picked : undefined },
  );
  const text = value ? (chosen.data?.name ?? t('common:state.loading')) : emptyLabel;

  function close(): void {
    setOpen(false);
    setSearch('');
  }

  function choose(employee?: Employee): void {
    setPicked(employee);
    onChange(employee?.id ?? null);
    close();
  }

  return (
    <FieldFrame {...frame}>
      <FieldBox focused={open} invalid={!!frame.error}>
        <Touchable
          aria-label={t('picker.spoken', {
            label: frame.label,
            value: text ?? t('common:form.choose'),
          })}
          onPress={() => setOpen(true)}
          style={{ flex: 1, flexDirection: 'row' }}
        >
          <PickedValue text={text} icon={ChevronDown} />
        </Touchable>
      </FieldBox>
      <Dialog open={open} title={frame.label} onClose={close}>
        <SearchBox label={t('search')} onSearch={setSearch} />
        {!!emptyLabel && !search && (
          <ListCard>
            <ListRow title={emptyLabel} selected={!value} onPress={() => choose()} />
          </ListCard>
        )}
        <EmployeeMatches filter={{ ...filter, search }}>
          {employee =>
            employee.id !== exceptId && (
              <ListRow
                key={employee.id}
                title={employee.name}
                subtitle={employee.code}
                selected={employee.id === value}
                onPress={() => choose(employee)}
              />
            )
          }
        </EmployeeMatches>
        <Button compact variant="secondary" label={t('common:action.cancel')} onPress={close} />
      </Dialog>
    </FieldFrame>
  );
}
