import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import type { ColorName } from '../../themes/colors';
import { RADIUS } from '../../themes/theme';
import { Text } from '../texts/Text';

const Disc = styled.View<{ $size: number; $ring: ColorName }>`
  align-items: center;
  background-color: ${({ theme }) => theme.colors.avatar};
  border-color: ${({ theme, $ring }) => theme.colors[$ring]};
  border-radius: ${RADIUS.pill}px;
  border-width: ${({ $size }) => ($size > 80 ? 4 : 2)}px;
  height: ${({ $size }) => $size}px;
  justify-content: center;
  width: ${({ $size }) => $size}px;
`;

function initialsOf(name: string): string {
  const [first = '', ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  // Two Urdu letters would join up and read as a word.
  return /[a-z]/i.test(first) ? (first + (others.pop() ?? '')).toUpperCase() : first;
}

interface Props {
  name: string;
  size?: number;
  ring?: ColorName;
}

export function Avatar({ name, size = 38, ring = 'avatar' }: Props): ReactElement {
  return (
    <Disc aria-hidden $size={size} $ring={ring}>
      <Text
        weight="medium"
        align="center"
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.62 }}
      >
        {initialsOf(name)}
      </Text>
    </Disc>
  );
}
