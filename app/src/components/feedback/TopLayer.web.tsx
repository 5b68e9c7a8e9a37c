import type { PropsWithChildren, ReactNode } from 'react';
import { createPortal } from 'react-dom';

/** Above open dialogs and sheets, which a browser draws outside the app's own tree. */
export function TopLayer({ children }: PropsWithChildren): ReactNode {
  return createPortal(<div className="top-layer">{children}</div>, document.body);
}
