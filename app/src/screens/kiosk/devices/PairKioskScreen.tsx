import { pairDevice } from '@paband/core/api/devices';
import { CODE_LENGTH } from '@paband/core/input/identifiers';
import Tablet from 'lucide-react-native/icons/tablet';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeField } from '../../../components/forms/CodeField';
import { Form } from '../../../components/forms/Form';
import { TextField } from '../../../components/forms/TextField';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { device } from '../../../services/device/device';
import { enterKioskMode } from '../../../services/kiosk/pairings';
import { Introduction } from '../../auth/Introduction';
import { WelcomePage } from '../../auth/WelcomePage';

export function PairKioskScreen(): ReactElement {
  const { t } = useTranslation('kiosk');
  const form = useSchemaForm(pairDevice.body, { code: '', name: '' }, enterKioskMode);
  const { getValues, setValue } = form;
  useEffect(() => {
    void device.name().then(name => getValues('name') || setValue('name', name));
  }, [getValues, setValue]);

  return (
    <WelcomePage>
      <Introduction icon={Tablet} text={t('pair.intro')} />
      <Form form={form} submitLabel={t('pair.submit')} freeToLeave>
        <CodeField form={form} name="code" label={t('field.code')} length={CODE_LENGTH} autoFocus />
        <TextField form={form} name="name" label={t('field.name')} hint={t('field.nameHint')} />
      </Form>
    </WelcomePage>
  );
}
