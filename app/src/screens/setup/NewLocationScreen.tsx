import { createLocation } from '@paband/core/api/locations';
import type { ReactElement } from 'react';
import { Page } from '../../components/layout/Page';
import { useApiMutation } from '../../hooks/useApiMutation';
import { LocationForm } from './LocationForm';

export function NewLocationScreen(): ReactElement {
  const create = useApiMutation(createLocation);
  return (
    <Page>
      <LocationForm onSave={body => create.mutateAsync({ body })} />
    </Page>
  );
}
