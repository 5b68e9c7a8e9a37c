import type { ComponentProps, ReactNode } from 'react';
import { Text } from './Text';

/** Sets plain words in type, and leaves anything else as it is. */
export function TextOrNode({ children, ...look }: ComponentProps<typeof Text>): ReactNode {
  const isPlain = typeof children === 'string' || typeof children === 'number';
  return isPlain ? <Text {...look}>{children}</Text> : children;
}
