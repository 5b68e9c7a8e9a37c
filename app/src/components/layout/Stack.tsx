import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { SPACE, type Space } from '../../themes/theme';

const ALIGN = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
} as const;
const JUSTIFY = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
} as const;

export interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({
  gap = 'lg',
  padding,
  align = 'stretch',
  justify = 'start',
  grow,
  style,
  ...rest
}: StackProps): ReactElement {
  const layout = { alignItems: ALIGN[align], gap: SPACE[gap], justifyContent: JUSTIFY[justify] };
  return (
    <View
      {...rest}
      style={[layout, padding && { padding: SPACE[padding] }, grow && { flex: 1 }, style]}
    />
  );
}
