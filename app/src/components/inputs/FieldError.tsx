import type { ReactElement } from 'react';
import { TONE_ICONS } from '../feedback/tone-icons';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { Text } from '../texts/Text';

export function FieldError({ error, id }: { error?: string; id?: string }): ReactElement | null {
  if (!error) return null;
  return (
    <Row id={id} role="alert" aria-live="polite">
      <Icon icon={TONE_ICONS.danger} size={16} color="danger" />
      <Text color="danger">{error}</Text>
    </Row>
  );
}
