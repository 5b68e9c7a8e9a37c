import { pin } from '@paband/core/input/fields';
import { PIN_LENGTH } from '@paband/core/input/identifiers';
import { MINUTE } from '@paband/core/time/dates';
import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Button } from '../../../components/buttons/Button';
import { RestartNotice } from '../../../components/feedback/RestartNotice';
import { toast } from '../../../components/feedback/toast';
import { CodeField } from '../../../components/forms/CodeField';
import { Form } from '../../../components/forms/Form';
import { Dialog } from '../../../components/modals/Dialog';
import { PermissionGate } from '../../../components/permissions/PermissionGate';
import { Text } from '../../../components/texts/Text';
import { useSchemaForm } from '../../../hooks/useSchemaForm';
import { formatDateTimeAt } from '../../../i18n/format';
import { checkAdminPin } from '../../../services/kiosk/admin-pin';
import type { BadgeCache } from '../../../services/kiosk/badge-cache';
import { leaveKioskMode } from '../../../services/kiosk/pairings';
import { setPreference, usePreferences } from '../../../services/preferences/preferences';
import { useWaitingCount } from '../../../services/queue/device-queue';
import { Unattended } from './Unattended';

const pinInput = object({ pin: pin.required() });

function PinForm({
  pinHash,
  onKey,
}: {
  pinHash: string;
  onKey: (pinKey: string) => void;
}): ReactElement {
  const { t } = useTranslation('kiosk');
  const form = useSchemaForm(pinInput, { pin: '' }, async typed => {
    const checking = checkAdminPin(pinHash, typed.pin);
    onKey(await checking.finally(() => form.setValue('pin', '')));
  });
  return (
    <Form form={form} submitLabel={t('menu.unlock')} freeToLeave>
      <CodeField form={form} name="pin" label={t('field.pin')} length={PIN_LENGTH} pin autoFocus />
    </Form>
  );
}

function Settings({ cache, pinKey }: { cache: BadgeCache; pinKey: string }): ReactElement {
  const { t } = useTranslation(['kiosk', 'profile']);
  const [leaving, setLeaving] = useState(false);
  const waiting = useWaitingCount();
  const other = usePreferences(({ language }) => (language === 'en' ? 'ur' : 'en'));

  if (leaving) {
    return (
      <>
        <Text>{t('menu.leaveMessage')}</Text>
        {waiting > 0 && <Text color="warning">{t('menu.leaveWaiting', { count: waiting })}</Text>}
        <Button
          variant="danger"
          label={t('menu.leaveConfirm')}
          onPress={() => void leaveKioskMode(pinKey).catch(toast.failure)}
        />
      </>
    );
  }
  const count = cache.groups.flatMap(({ holders }) => holders).length;
  return (
    <>
      <Text color="muted">
        {t('menu.cached', { count, when: formatDateTimeAt(cache.facts.serverTime) })}
      </Text>
      <PermissionGate kind="location" />
      <RestartNotice />
      <Button
        variant="secondary"
        icon={Languages}
        label={t(`profile:language.${other}`, { lng: other })}
        onPress={() => void setPreference('language', other).catch(toast.failure)}
      />
      <Button
        variant="danger"
        icon={LogOut}
        label={t('menu.leave')}
        onPress={() => setLeaving(true)}
      />
    </>
  );
}

export function AdminMenu({
  cache,
  onClose,
}: {
  cache: BadgeCache;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('kiosk');
  const [pinKey, setPinKey] = useState<string>();
  return (
    <Dialog open title={t('menu.title')} onClose={onClose}>
      <Unattended after={MINUTE} onTimeout={onClose}>
        {pinKey ? (
          <Settings cache={cache} pinKey={pinKey} />
        ) : (
          <PinForm pinHash={cache.facts.pinHash} onKey={setPinKey} />
        )}
        <Button variant="link" label={t('menu.close')} onPress={onClose} />
      </Unattended>
    </Dialog>
  );
}
