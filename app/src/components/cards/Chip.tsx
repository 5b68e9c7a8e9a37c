import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { tint, type Tone } from '../../themes/colors';
import { RADIUS, SPACE } from '../../themes/theme';
import { type Glyph, Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { Text } from '../texts/Text';

const Ground = styled.View<{ $tone: Tone }>`
  align-items: center;
  background-color: ${({ theme, $tone }) => tint(theme.colors[$tone])};
  border-radius: ${RADIUS.chip}px;
  flex-direction: row;
  gap: ${SPACE.xs}px;
  padding: 3px ${SPACE.sm}px;
`;

// The tint keeps its contrast over a card's colour, so the chip brings that along.
const Backing = styled.View`
  background-color: ${({ theme }) => theme.colors.card};
  border-radius: ${RADIUS.chip}px;
  flex-shrink: 1;
`;

interface Props {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

export function Chip({ label, tone = 'muted', icon }: Props): ReactElement {
  return (
    <Row style={{ maxWidth: '100%' }}>
      <Backing>
        <Ground $tone={tone}>
          {icon && <Icon icon={icon} size={14} color={tone} />}
          <Text variant="caption" weight="medium" color={tone}>
            {label}
          </Text>
        </Ground>
      </Backing>
    </Row>
  );
}
