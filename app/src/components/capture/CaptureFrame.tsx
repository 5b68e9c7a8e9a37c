import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import type { PermissionKind } from '../../services/permissions/types';
import { SIZE, SPACE } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Row';
import { PermissionGate } from '../permissions/PermissionGate';
import { Text } from '../texts/Text';

interface Props {
  title: string;
  needs: PermissionKind;
  onCancel: () => void;
  children: ReactNode;
}

const TITLE = { flex: 1, marginEnd: SIZE.touch + SPACE.sm };

const COLUMN: ViewStyle = {
  alignSelf: 'center',
  flexGrow: 1,
  gap: SPACE.lg,
  justifyContent: 'center',
  maxWidth: 460,
  paddingBottom: SPACE.lg,
  paddingHorizontal: SPACE.xl,
  width: '100%',
};

export function CaptureFrame({ title, needs, onCancel, children }: Props): ReactElement {
  const { t } = useTranslation('device');
  const { colors } = useTheme();
  return (
    <SafeAreaView style={{ backgroundColor: colors.page, flex: 1 }}>
      <Row padding="sm">
        <IconButton icon={X} label={t('cancel')} onPress={onCancel} />
        <Text heading={1} variant="heading" align="center" style={TITLE}>
          {title}
        </Text>
      </Row>
      <ScrollView contentContainerStyle={COLUMN}>
        <PermissionGate kind={needs}>{children}</PermissionGate>
      </ScrollView>
    </SafeAreaView>
  );
}
