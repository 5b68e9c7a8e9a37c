import type { PropsWithChildren, ReactElement } from 'react';
import { SPACE } from '../../themes/theme';
import { type Action, Button } from '../buttons/Button';
import { Text } from '../texts/Text';
import { Row } from './Row';
import { Stack } from './Stack';

interface Props extends PropsWithChildren {
  title: string;
  hint?: string;
  action?: Action;
}

export function Section({ title, hint, action, children }: Props): ReactElement {
  return (
    <Stack gap="md" style={{ marginTop: SPACE.xs }}>
      <Row>
        <Stack grow gap="none">
          <Text variant="heading" heading={2}>
            {title}
          </Text>
          {!!hint && <Text color="muted">{hint}</Text>}
        </Stack>
        {action && <Button variant="link" {...action} />}
      </Row>
      {children}
    </Stack>
  );
}
