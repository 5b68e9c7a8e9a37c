import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { tint, type Tone } from '../../themes/colors';
import { RADIUS, SPACE } from '../../themes/theme';
import { type Action, Button } from '../buttons/Button';
import { type Glyph, Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';

interface Props {
  icon: Glyph;
  title: string;
  reason: string;
  tone: Tone;
  /** The first is the main way forward. */
  actions?: Action[];
}

/** What the app needs from the device, why, and what the person can do about it. */
export function PermissionRow({ icon, title, reason, tone, actions = [] }: Props): ReactElement {
  const { colors } = useTheme();
  const disc = {
    backgroundColor: tint(colors[tone]),
    borderRadius: RADIUS.pill,
    padding: SPACE.md,
  };
  return (
    <Stack gap="md">
      <Row gap="md" align="start" role={tone === 'success' ? undefined : 'alert'}>
        <View style={disc}>
          <Icon icon={icon} color={tone} size={24} />
        </View>
        <Stack gap="xs" grow>
          <Text variant="heading">{title}</Text>
          <Text color="muted">{reason}</Text>
        </Stack>
      </Row>
      {actions.map((action, index) => (
        <Button key={action.label} {...action} compact variant={index ? 'secondary' : 'primary'} />
      ))}
    </Stack>
  );
}
