import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACE } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Row';
import { Text } from '../texts/Text';

export function SheetHeader({
  title,
  onClose,
}: {
  title: string;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row
      justify="between"
      style={{ paddingEnd: SPACE.xs, paddingStart: SPACE.lg, paddingTop: SPACE.sm }}
    >
      <Text variant="title" heading={2}>
        {title}
      </Text>
      <IconButton icon={X} label={t('action.close')} onPress={onClose} />
    </Row>
  );
}
