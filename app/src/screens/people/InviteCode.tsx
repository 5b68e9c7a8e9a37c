import { spacedCode } from '@paband/core/input/spacing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Text } from '../../components/texts/Text';

export function InviteCode({ name, code }: { name: string; code: string }): ReactElement {
  const { t } = useTranslation('people');
  return (
    <Card quiet gap="sm">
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
    </Card>
  );
}
