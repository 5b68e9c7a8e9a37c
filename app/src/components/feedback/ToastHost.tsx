import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import styled from 'styled-components/native';
import type { Tone } from '../../themes/colors';
import { RADIUS, SPACE } from '../../themes/theme';
import { Icon } from '../icons/Icon';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';
import { TONE_ICONS } from './tone-icons';
import { TopLayer } from './TopLayer';

// It lies over the title bar, whose buttons must stay within reach.
const Slip = styled.View<{ $tone: Tone }>`
  align-items: center;
  background-color: ${({ theme }) => theme.colors.overlay};
  border-color: ${({ theme, $tone }) => theme.colors[$tone]};
  border-radius: ${RADIUS.banner}px;
  border-width: 1px;
  box-shadow: 0 6px 20px ${({ theme }) => theme.colors.shadow};
  flex-direction: row;
  gap: ${SPACE.md}px;
  max-width: 440px;
  padding: ${SPACE.md}px ${SPACE.lg}px;
  pointer-events: none;
  width: 92%;
`;

function renderToast({
  text1,
  text2,
  isVisible,
  props,
}: ToastConfigParams<{ tone: Tone }>): ReactElement | null {
  if (!isVisible) return null;
  return (
    <Slip role="alert" $tone={props.tone}>
      <Icon icon={TONE_ICONS[props.tone]} size={28} color={props.tone} />
      <Stack grow gap="none">
        <Text variant="heading">{text1}</Text>
        {!!text2 && <Text>{text2}</Text>}
      </Stack>
    </Slip>
  );
}

const CONFIG: ToastConfig = { slip: renderToast };

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <TopLayer>
      <Toast type="slip" config={CONFIG} topOffset={top + SPACE.sm} swipeable={false} />
    </TopLayer>
  );
}
