import { spacedCode } from '@paband/core/input/spacing';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Card } from '../../components/cards/Card';
import { toast } from '../../components/feedback/toast';
import { Text } from '../../components/texts/Text';
import { textSharing } from '../../services/files/text-sharing';
import { useSession } from '../../services/session/session';

export function InviteCode({ name, code }: { name: string; code: string }): ReactElement {
  const { t } = useTranslation('people');
  const serverUrl = useSession(state => state.serverUrl);
  const { way } = textSharing;

  async function passOn(): Promise<void> {
    const message = t('invite.message', { code: spacedCode(code) });
    await textSharing.passOn(`${message}\n${serverUrl}/app/invite`);
    if (way === 'copy') toast.success(t('invite.copied'));
  }

  return (
    <Card quiet>
      <Text color="muted" align="center">
        {t('invite.code')}
      </Text>
      <Text
        selectable
        variant="welcome"
        weight="bold"
        color="success"
        align="center"
        style={{ letterSpacing: 3 }}
      >
        {spacedCode(code)}
      </Text>
      <Text color="muted" align="center">
        {t('invite.how', { name })}
      </Text>
      {way && (
        <Button
          compact
          variant="secondary"
          icon={way === 'copy' ? Copy : Share2}
          label={t(`invite.${way}`)}
          onPress={() => void passOn().catch(toast.failure)}
        />
      )}
    </Card>
  );
}
