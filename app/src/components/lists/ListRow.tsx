import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useCramped } from '../../hooks/useWide';
import { tint } from '../../themes/colors';
import { RADIUS, SIZE, SPACE } from '../../themes/theme';
import { Touchable } from '../buttons/Touchable';
import { type Glyph, Icon } from '../icons/Icon';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';

interface Props {
  title: string;
  subtitle?: string;
  icon?: Glyph;
  leading?: ReactNode;
  value?: string;
  trailing?: ReactNode;
  danger?: boolean;
  /** Makes the row one of several choices, ticked when true. */
  selected?: boolean;
  role?: 'button' | 'link';
  onPress?: () => void;
}

const ROW: ViewStyle = {
  alignItems: 'center',
  borderRadius: RADIUS.card,
  flexDirection: 'row',
  gap: SPACE.md,
  minHeight: SIZE.control,
  paddingHorizontal: SPACE.lg,
  paddingVertical: SPACE.md,
};

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  danger,
  selected,
  role,
  onPress,
}: Props): ReactElement {
  const { colors } = useTheme();
  const cramped = useCramped();
  const content = (
    <>
      {leading}
      {icon && !cramped && <Icon icon={icon} color={danger ? 'danger' : 'muted'} />}
      <Stack grow gap="none">
        <Text variant="label" color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {!!subtitle && <Text color="muted">{subtitle}</Text>}
        {!!value && cramped && <Text color="muted">{value}</Text>}
      </Stack>
      {!!value && !cramped && (
        <Text color="muted" align="end" style={{ maxWidth: '45%' }}>
          {value}
        </Text>
      )}
      {trailing}
    </>
  );
  if (!onPress) return <View style={ROW}>{content}</View>;
  const isChoice = selected !== undefined;
  return (
    <Touchable
      role={isChoice ? 'radio' : role}
      aria-checked={selected}
      onPress={onPress}
      style={[ROW, selected && { backgroundColor: tint(colors.accent) }]}
    >
      {content}
      {selected && <Icon icon={Check} color="success" />}
      {!isChoice && !danger && <Icon icon={ChevronRight} size={18} color="muted" directional />}
    </Touchable>
  );
}
