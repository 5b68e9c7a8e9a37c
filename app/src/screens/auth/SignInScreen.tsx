import Languages from 'lucide-react-native/icons/languages';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { RestartNotice } from '../../components/feedback/RestartNotice';
import { toast } from '../../components/feedback/toast';
import { Logo } from '../../components/icons/Logo';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/texts/Text';
import { go } from '../../navigation/go';
import { setPreference, usePreferences } from '../../services/preferences/preferences';
import { useSession } from '../../services/session/session';
import { SPACE } from '../../themes/theme';
import { ServerChoice } from './ServerChoice';
import { SignInForm } from './SignInForm';
import { WelcomePage } from './WelcomePage';

function OtherLanguageButton(): ReactElement {
  const { t } = useTranslation('profile');
  const other = usePreferences(({ language }) => (language === 'en' ? 'ur' : 'en'));
  return (
    <Button
      variant="link"
      icon={Languages}
      label={t(`language.${other}`, { lng: other })}
      onPress={() => void setPreference('language', other).catch(toast.failure)}
    />
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const expired = useSession(state => state.expired);
  const hasServer = useSession(state => state.serverUrl !== '');
  return (
    <WelcomePage title={null} actions={<OtherLanguageButton />}>
      <Stack grow justify="center" style={{ paddingBottom: SPACE.xxl }}>
        <Stack align="center" gap="xs" style={{ marginBottom: SPACE.md }}>
          <Logo size={88} />
          <Text variant="welcome" heading={1} align="center">
            {t('signIn.welcome')}
          </Text>
          <Text color="muted" align="center">
            {t('signIn.tagline')}
          </Text>
        </Stack>
        <RestartNotice />
        {expired && <Banner tone="warning" message={t('signIn.expired')} />}
        {hasServer ? (
          <>
            <SignInForm />
            <Stack gap="sm">
              <Row justify="center">
                <Button
                  variant="link"
                  label={t('signIn.forgot')}
                  onPress={() => go.to('RequestReset')}
                />
              </Row>
              <Button
                variant="secondary"
                icon={Ticket}
                label={t('signIn.invite')}
                onPress={() => go.to('AcceptInvite')}
              />
              <Row wrap justify="center">
                <Button variant="link" label={t('signIn.signUp')} onPress={() => go.to('SignUp')} />
                <Button
                  variant="link"
                  label={t('signIn.kiosk')}
                  onPress={() => go.to('PairKiosk')}
                />
              </Row>
            </Stack>
          </>
        ) : (
          <Banner message={t('server.needed')} />
        )}
        {Platform.OS !== 'web' && <ServerChoice />}
      </Stack>
    </WelcomePage>
  );
}
