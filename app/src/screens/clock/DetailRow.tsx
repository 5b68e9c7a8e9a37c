import type { ReactElement } from 'react';
import { type Glyph, Icon } from '../../components/icons/Icon';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Text } from '../../components/texts/Text';
import type { Tone } from '../../themes/colors';

interface Props {
  icon: Glyph;
  title: string;
  detail: string;
  tone?: Tone;
}

export function DetailRow({ icon, title, detail, tone }: Props): ReactElement {
  return (
    <Row gap="md">
      <Icon icon={icon} color={tone ?? 'muted'} />
      <Stack grow gap="none">
        <Text variant="label" color={tone}>
          {title}
        </Text>
        <Text color="muted">{detail}</Text>
      </Stack>
    </Row>
  );
}
