import type { ReactNode } from 'react';

import { usePermission } from '../../hooks/usePermission';
import type { PermissionKind } from '../../services/permissions/types';
import { PermissionNotice } from './PermissionNotice';

interface Props {
  kind: PermissionKind;
  /** Shown once it is granted. Without any, the row stays and gains a tick. */
  children?: ReactNode;
}

/** Gives the reason before the system's prompt, and the way to the settings after a refusal. */
export function PermissionGate({ kind, children }: Props): ReactNode {
  const { state, ask } = usePermission(kind);
  if (!state) return null;
  if (state === 'granted' && children) return children;
  return <PermissionNotice kind={kind} state={state} onAsk={() => void ask()} />;
}
