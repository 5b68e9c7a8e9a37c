import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocationChoices } from '../../hooks/useLocationChoices';
import { Select } from '../inputs/Select';

interface Props {
  value: string | undefined;
  onChange: (locationId: string | undefined) => void;
}

/** Shows itself only where there is more than one location to tell apart. */
export function LocationFilter({ value, onChange }: Props): ReactElement | null {
  const { t } = useTranslation(['people', 'common']);
  const locations = useLocationChoices();
  if (locations.length === 0) return null;
  return (
    <Select
      hideLabel
      label={t('common:term.location')}
      emptyLabel={t('picker.allLocations')}
      options={locations.map(({ id, name }) => ({ value: id, label: name }))}
      value={value}
      onChange={locationId => onChange(locationId ?? undefined)}
    />
  );
}
