import type { PropsWithChildren, ReactNode } from 'react';

export function TopLayer({ children }: PropsWithChildren): ReactNode {
  return children;
}
