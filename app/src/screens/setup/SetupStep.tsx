import type { SetupProgress } from '@paband/core/api/setup';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';
import { Button } from '../../components/buttons/Button';
import { Touchable } from '../../components/buttons/Touchable';
import { Card } from '../../components/cards/Card';
import { type Glyph, Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/texts/Text';
import { tint } from '../../themes/colors';
import { RADIUS, SPACE } from '../../themes/theme';

interface Props {
  step: keyof SetupProgress;
  icon: Glyph;
  done: boolean;
  onOpen: () => void;
  /** Given to the step that comes next, which stands out and has the main button. */
  onStart?: () => void;
}

export function SetupStep({ step, icon, done, onOpen, onStart }: Props): ReactElement {
  const { t } = useTranslation('setup');
  const { colors } = useTheme();
  const ink = onStart ? 'success' : 'muted';
  const disc = {
    backgroundColor: done ? colors.accent : tint(colors[ink]),
    borderRadius: RADIUS.pill,
  };
  return (
    <Card padding="none" gap="none" style={onStart && { borderColor: colors.accent }}>
      <Touchable
        onPress={onOpen}
        style={{
          borderRadius: RADIUS.card,
          paddingHorizontal: SPACE.lg,
          paddingVertical: SPACE.md,
        }}
      >
        <Row gap="md">
          <Stack padding="md" style={disc}>
            <Icon icon={done ? Check : icon} color={done ? 'onAccent' : ink} />
          </Stack>
          <Stack grow gap="none">
            <Text variant="caption" weight="medium" color={done ? 'success' : 'muted'}>
              {t(done ? 'checklist.done' : 'checklist.notDone')}
            </Text>
            <Text variant="heading">{t(`checklist.${step}.title`)}</Text>
            {!done && <Text color="muted">{t(`checklist.${step}.hint`)}</Text>}
          </Stack>
          <Icon icon={ChevronRight} size={18} color="muted" directional />
        </Row>
      </Touchable>
      {onStart && (
        <Stack padding="lg" style={{ paddingTop: SPACE.xs }}>
          <Button compact label={t(`checklist.${step}.start`)} onPress={onStart} />
        </Stack>
      )}
    </Card>
  );
}
