import { type Device, startPairing } from '@paband/core/api/devices';
import { PIN_LENGTH } from '@paband/core/input/identifiers';
import { spacedCode } from '@paband/core/input/spacing';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Card } from '../../../components/cards/Card';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { CodeField } from '../../../components/forms/CodeField';
import { Form } from '../../../components/forms/Form';
import { SelectField } from '../../../components/forms/SelectField';
import { Text } from '../../../components/texts/Text';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { formatTimeAt } from '../../../i18n/format';
import { go } from '../../../navigation/go';
import { type ApiAnswer, callApi } from '../../../services/api/client';
import { useSession } from '../../../services/session/session';
import { optionsAmong, type Workplace } from '../../people/useWorkplace';

interface Props {
  locations: Workplace['locations'];
  kiosks: Device[];
  onDone: () => void;
}

type Offer = ApiAnswer<typeof startPairing> & { earlierIds: string[] };

/** Asks for a location and a PIN, shows the pairing code, and says when a tablet has used it. */
export function NewKiosk({ locations, kiosks, onDone }: Props): ReactElement {
  const { t } = useTranslation(['kiosk', 'common']);
  const serverUrl = useSession(state => state.serverUrl);
  const [offer, setOffer] = useState<Offer>();
  const options = optionsAmong(locations);
  const only = options.length === 1 ? options[0]?.value : undefined;
  const form = useSchemaForm(startPairing.body, { locationId: only, pin: '' }, async body =>
    setOffer({
      ...(await callApi(startPairing, { body })),
      earlierIds: kiosks.map(({ id }) => id),
    }),
  );

  function addLocation(): void {
    onDone();
    go.to('NewLocation');
  }

  if (options.length === 0) {
    const action = { label: t('add.addLocation'), onPress: addLocation };
    return <EmptyState icon={MapPin} title={t('add.needsLocation')} action={action} />;
  }
  if (!offer) {
    return (
      <Form form={form} submitLabel={t('add.submit')} freeToLeave>
        <SelectField
          form={form}
          name="locationId"
          label={t('common:term.location')}
          options={options}
        />
        <CodeField
          form={form}
          name="pin"
          label={t('field.pin')}
          hint={t('field.pinHint')}
          length={PIN_LENGTH}
          pin
        />
      </Form>
    );
  }

  const paired = kiosks.find(({ id }) => !offer.earlierIds.includes(id));
  if (paired) {
    return (
      <EmptyState
        icon={CircleCheck}
        title={t('add.paired', { name: paired.name })}
        message={t('add.next')}
        action={{ label: t('common:action.done'), onPress: onDone }}
      />
    );
  }
  return (
    <>
      <Card quiet gap="sm">
        <Text color="muted" align="center">
          {t('field.code')}
        </Text>
        <Text selectable variant="display" color="success" align="center">
          {spacedCode(offer.pairingCode)}
        </Text>
        <Text color="muted" align="center">
          {t('add.until', { time: formatTimeAt(offer.expiresAt) })}
        </Text>
      </Card>
      <Text>{t('add.how')}</Text>
      <Text selectable weight="medium" align="center">
        {serverUrl}
      </Text>
      <Button variant="secondary" label={t('add.again')} onPress={() => setOffer(undefined)} />
    </>
  );
}
