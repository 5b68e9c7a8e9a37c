import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Glyph, Icon } from '../icons/Icon';
import { Row } from '../layout/Row';
import { Text } from '../texts/Text';
import { INPUT_TEXT_SIZE } from './text-size';

/** The face of a field that opens a picker. */
export function PickedValue({ text, icon }: { text?: string; icon: Glyph }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden grow padding="md" justify="between">
      <Text
        variant="label"
        weight="regular"
        color={text ? 'text' : 'muted'}
        numberOfLines={1}
        style={{ fontSize: INPUT_TEXT_SIZE }}
      >
        {text ?? t('form.choose')}
      </Text>
      <Icon icon={icon} color="muted" />
    </Row>
  );
}
