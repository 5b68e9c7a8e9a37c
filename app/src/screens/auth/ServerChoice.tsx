import Server from 'lucide-react-native/icons/server';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Form } from '../../components/forms/Form';
import { TextField } from '../../components/forms/TextField';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/modals/Sheet';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { chooseServer, serverAddressInput } from '../../services/account/server-address';
import { useSession } from '../../services/session/session';

function AddressForm({ current, onDone }: { current: string; onDone: () => void }): ReactElement {
  const { t } = useTranslation('auth');
  const form = useSchemaForm(serverAddressInput, { address: current }, async ({ address }) => {
    await chooseServer(address);
    onDone();
  });
  return (
    <Form form={form} submitLabel={t('server.submit')} freeToLeave>
      <TextField
        form={form}
        name="address"
        label={t('server.address')}
        hint={t('server.hint')}
        inputMode="url"
      />
    </Form>
  );
}

/** For a company that runs its own server. */
export function ServerChoice(): ReactElement {
  const { t } = useTranslation('auth');
  const serverUrl = useSession(state => state.serverUrl);
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon={Server}
          title={t('server.title')}
          subtitle={serverUrl || t('server.none')}
          onPress={() => setOpen(true)}
        />
      </ListCard>
      <Sheet open={open} title={t('server.title')} onClose={() => setOpen(false)}>
        <AddressForm current={serverUrl} onDone={() => setOpen(false)} />
      </Sheet>
    </>
  );
}
