import type { PropsWithChildren, ReactNode } from 'react';

export function SheetHost({ children }: PropsWithChildren): ReactNode {
  return children;
}
