import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useCramped } from '../../hooks/useWide';
import type { Tone } from '../../themes/colors';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';
import { TextOrNode } from '../texts/TextOrNode';

interface Props {
  label: string;
  value: ReactNode;
  /** A second line under the label, such as the working behind an amount. */
  hint?: string;
  tone?: Tone;
  /** For a total. */
  strong?: boolean;
}

export function KeyValue({ label, value, hint, tone, strong }: Props): ReactElement {
  const variant = strong ? 'heading' : 'body';
  const cramped = useCramped();
  const Pair = cramped ? Stack : Row;
  return (
    <Pair gap={cramped ? 'none' : 'md'} align="start">
      <Stack grow={!cramped} gap="none" style={{ maxWidth: '100%' }}>
        <Text variant={variant} color={strong || hint ? 'text' : 'muted'}>
          {label}
        </Text>
        {!!hint && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )}
      </Stack>
      <View style={{ maxWidth: cramped ? '100%' : '62%' }}>
        <TextOrNode
          variant={variant}
          weight={strong ? 'bold' : 'medium'}
          color={tone}
          align={cramped ? 'start' : 'end'}
        >
          {value}
        </TextOrNode>
      </View>
    </Pair>
  );
}
