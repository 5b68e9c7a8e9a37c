import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { useFontScale } from '../../hooks/useFontScale';
import { tint, type Tone } from '../../themes/colors';
import { RADIUS, SPACE } from '../../themes/theme';
import { type Action, Button } from '../buttons/Button';
import { type Glyph, Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';
import { TONE_ICONS } from './tone-icons';

const Ground = styled.View<{ $tone: Tone }>`
  align-items: center;
  background-color: ${({ theme, $tone }) => tint(theme.colors[$tone])};
  border-color: ${({ theme, $tone }) => tint(theme.colors[$tone])};
  border-radius: ${RADIUS.banner}px;
  border-width: 1px;
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${SPACE.sm}px;
  justify-content: flex-end;
  padding: ${SPACE.md}px ${SPACE.lg}px;
`;

// Pushes the action onto a line of its own once the words would get less than this.
const WORDS_WIDTH = 230;

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: Glyph;
  action?: Action;
}

export function Banner({
  message,
  title,
  tone = 'muted',
  icon = TONE_ICONS[tone],
  action,
}: Props): ReactElement {
  const words = { flexBasis: WORDS_WIDTH * useFontScale(), flexGrow: 1, flexShrink: 1 };
  return (
    <Ground role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" $tone={tone}>
      <Row gap="md" style={words}>
        <Icon icon={icon} color={tone} />
        <Stack grow gap="none">
          {!!title && (
            <Text variant="label" weight="bold">
              {title}
            </Text>
          )}
          <Text>{message}</Text>
        </Stack>
      </Row>
      {action && <Button compact variant="secondary" {...action} />}
    </Ground>
  );
}
