import { type Device, pairDevice, revokeDevice, updateDevice } from '@paband/core/api/devices';
import { PIN_LENGTH } from '@paband/core/input/identifiers';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { toast } from '../../../components/feedback/toast';
import { CodeField } from '../../../components/forms/CodeField';
import { Form } from '../../../components/forms/Form';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { confirm } from '../../../components/modals/ask';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { optionsAmong, type Workplace } from '../../people/useWorkplace';

const kioskInput = updateDevice.body.concat(pairDevice.body.pick(['name']));

interface Props {
  kiosk: Device;
  locations: Workplace['locations'];
  onDone: () => void;
}

export function KioskForm({ kiosk, locations, onDone }: Props): ReactElement {
  const { t } = useTranslation(['kiosk', 'common']);
  const { id, name, locationId, active } = kiosk;
  const update = useApiMutation(updateDevice);
  const revoke = useApiMutation(revokeDevice);
  const form = useSchemaForm(kioskInput, { name, locationId, pin: '' }, async body => {
    await update.mutateAsync({ params: { id }, body });
    toast.success(t('common:saved'), t('edit.saved'));
    onDone();
  });

  async function unpair(): Promise<void> {
    const agreed = await confirm({
      title: t('edit.revokeTitle', { name }),
      message: t('edit.revokeMessage'),
      confirmLabel: t('edit.revokeConfirm'),
      danger: true,
    });
    if (!agreed) return;
    await revoke.mutateAsync({ params: { id } });
    onDone();
  }

  if (!active) {
    return (
      <EmptyState
        icon={Unplug}
        tone="muted"
        title={t('mode.revokedTitle')}
        message={t('edit.unpaired')}
      />
    );
  }
  return (
    <>
      <Form form={form}>
        <TextField form={form} name="name" label={t('field.name')} />
        <SelectField
          form={form}
          name="locationId"
          label={t('common:term.location')}
          options={optionsAmong(locations, locationId)}
        />
        <CodeField
          form={form}
          name="pin"
          label={t('edit.newPin')}
          hint={t('edit.newPinHint')}
          length={PIN_LENGTH}
          pin
        />
      </Form>
      <Button
        variant="danger"
        icon={Unplug}
        label={t('edit.revoke')}
        loading={revoke.isPending}
        onPress={() => void unpair().catch(toast.failure)}
      />
    </>
  );
}
