import { useEffect, useState } from 'react';

import { permissions } from '../services/permissions/permissions';
import type { PermissionKind, PermissionState } from '../services/permissions/types';
import { useForeground } from './useForeground';

interface Permission {
  /** Undefined until the first check has answered. */
  state: PermissionState | undefined;
  ask: () => Promise<void>;
}

/** Checks again whenever the person comes back, as they do from the settings. */
export function usePermission(kind: PermissionKind): Permission {
  const foreground = useForeground();
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    if (foreground) void permissions.check(kind).then(setState);
  }, [kind, foreground]);

  return { state, ask: () => permissions.ask(kind).then(setState) };
}
