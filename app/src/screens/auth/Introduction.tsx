import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { type Glyph, Icon } from '../../components/icons/Icon';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/texts/Text';
import { tint } from '../../themes/colors';
import { RADIUS, SPACE } from '../../themes/theme';

const Disc = styled.View`
  background-color: ${({ theme }) => tint(theme.colors.accent)};
  border-radius: ${RADIUS.pill}px;
  padding: ${SPACE.xl}px;
`;

export function Introduction({ icon, text }: { icon: Glyph; text: string }): ReactElement {
  return (
    <Stack align="center" padding="sm">
      <Disc>
        <Icon icon={icon} size={40} color="success" />
      </Disc>
      <Text color="muted" align="center">
        {text}
      </Text>
    </Stack>
  );
}
