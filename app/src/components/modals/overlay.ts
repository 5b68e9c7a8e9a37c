import { createContext, type PropsWithChildren } from 'react';

export interface OverlayProps extends PropsWithChildren {
  open: boolean;
  title: string;
  onClose: () => void;
}

/** How a form tells the sheet around it that closing would lose what was typed. */
export const UnsavedContext = createContext<((unsaved: boolean) => void) | null>(null);
