import { useEffect, useState } from 'react';
import { create } from 'zustand';

import { permissions } from '../services/permissions/permissions';
import type { PermissionKind, PermissionState } from '../services/permissions/types';
import { useForeground } from './useForeground';

interface Permission {
  /** Undefined until the first check has answered. */
  state: PermissionState | undefined;
  ask: () => Promise<void>;
}

const answers = create<{ kind?: PermissionKind; state?: PermissionState }>(() => ({}));

/** Follows answers given anywhere in the app, and checks again on a return from the settings. */
export function usePermission(kind: PermissionKind): Permission {
  const foreground = useForeground();
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    if (foreground) void permissions.check(kind).then(setState);
    return answers.subscribe(answer => answer.kind === kind && setState(answer.state));
  }, [kind, foreground]);

  return { state, ask: async () => answers.setState({ kind, state: await permissions.ask(kind) }) };
}
