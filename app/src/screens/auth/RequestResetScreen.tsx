import { requestReset } from '@paband/core/api/auth';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { toast } from '../../components/feedback/toast';
import { Form } from '../../components/forms/Form';
import { Text } from '../../components/texts/Text';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { go } from '../../navigation/go';
import { callApi } from '../../services/api/client';
import { Introduction } from './Introduction';
import { LoginField } from './LoginField';
import { WelcomePage } from './WelcomePage';

export function RequestResetScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const [cannotSend, setCannotSend] = useState(false);
  const form = useSchemaForm(requestReset.body, { email: '' }, async body => {
    const { canSend } = await callApi(requestReset, { body });
    setCannotSend(!canSend);
    if (!canSend) return;
    toast.success(t('forgot.sent'));
    go.to('ConfirmReset');
  });
  return (
    <WelcomePage>
      <Introduction icon={KeyRound} text={t('forgot.intro')} />
      <Form form={form} submitLabel={t('forgot.submit')} freeToLeave>
        <LoginField form={form} name="email" />
        {cannotSend && (
          <Banner tone="warning" title={t('forgot.cannotSend')} message={t('forgot.otherWay')} />
        )}
      </Form>
      <Button
        variant="secondary"
        label={t('forgot.haveCode')}
        onPress={() => go.to('ConfirmReset')}
      />
      {!cannotSend && (
        <Text color="muted" align="center">
          {t('forgot.otherWay')}
        </Text>
      )}
    </WelcomePage>
  );
}
