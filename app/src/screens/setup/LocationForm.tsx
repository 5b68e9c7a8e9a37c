import { getCompany } from '@paband/core/api/company';
import {
  locationInput,
  radius,
  USUAL_RADIUS_M,
  type WorkLocation,
} from '@paband/core/api/locations';
import {
  type Coordinates,
  formatCoordinates,
  isLink,
  isNearPakistan,
  parseCoordinates,
} from '@paband/core/input/coordinates';
import { says, text } from '@paband/core/input/fields';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InferType } from 'yup';
import { Card } from '../../components/cards/Card';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { Form } from '../../components/forms/Form';
import { NumberField } from '../../components/forms/NumberField';
import { TextField } from '../../components/forms/TextField';
import { Stack } from '../../components/layout/Stack';
import { FenceMap } from '../../components/maps/FenceMap';
import { Text } from '../../components/texts/Text';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { go } from '../../navigation/go';
import { MyPositionButton } from './MyPositionButton';

const MAP_HEIGHT = 240;

const schema = locationInput.omit(['lat', 'lng']).shape({
  coordinates: text(2000)
    .defined(says('coordinates_format'))
    .test('coordinates', (typed, { createError }) => {
      const message = says(isLink(typed) ? 'coordinates_not_in_link' : 'coordinates_format');
      return parseCoordinates(typed) !== null || createError({ message });
    }),
});

interface Props {
  location?: WorkLocation;
  onSave: (body: InferType<typeof locationInput>) => Promise<unknown>;
}

export function LocationForm({ location, onSave }: Props): ReactElement {
  const { t } = useTranslation(['setup', 'common']);
  const mapEnabled = useApiQuery(getCompany).data?.mapEnabled ?? false;
  const form = useSchemaForm(
    schema,
    {
      name: location?.name ?? '',
      address: location?.address ?? '',
      coordinates: location ? formatCoordinates(location) : '',
      radiusM: location?.radiusM ?? USUAL_RADIUS_M,
    },
    async ({ coordinates, ...fields }) => {
      await onSave({ ...fields, ...parseCoordinates(coordinates)! });
      toast.success(t('common:saved'));
      go.back();
    },
  );
  const [coordinates, radiusM] = useWatch({
    control: form.control,
    name: ['coordinates', 'radiusM'],
  });
  const pin = parseCoordinates(coordinates);
  const drawnRadiusM = radius.isValidSync(radiusM, { strict: true }) ? radiusM : USUAL_RADIUS_M;

  function movePin(point: Coordinates): void {
    form.setValue('coordinates', formatCoordinates(point), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <Form form={form}>
      <TextField form={form} name="name" label={t('location.name')} />
      <TextField
        form={form}
        name="address"
        optional
        label={t('location.address')}
        hint={t('location.addressHint')}
      />
      <TextField
        form={form}
        name="coordinates"
        label={t('location.coordinates')}
        hint={t('location.coordinatesHint')}
        inputMode="text"
      />
      <MyPositionButton onFound={movePin} />
      {pin && !isNearPakistan(pin) && <Banner tone="warning" message={t('location.abroad')} />}
      <NumberField
        form={form}
        name="radiusM"
        label={t('location.radius')}
        unit={t('location.metres')}
        hint={t('location.radiusHint')}
      />
      {pin && (
        <Stack gap="xs">
          <Card padding="none" style={{ overflow: 'hidden' }}>
            <FenceMap
              fence={{ ...pin, radiusM: drawnRadiusM }}
              height={MAP_HEIGHT}
              mapEnabled={mapEnabled}
              onMovePin={movePin}
            />
          </Card>
          <Text variant="caption" color="muted">
            {t('location.movePin')}
          </Text>
        </Stack>
      )}
    </Form>
  );
}
