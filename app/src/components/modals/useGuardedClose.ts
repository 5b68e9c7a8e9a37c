import { useState } from 'react';
import { confirmDiscard } from './ask';

interface GuardedClose {
  unsaved: boolean;
  setUnsaved: (unsaved: boolean) => void;
  close: () => void;
}

export function useGuardedClose(onClose: () => void): GuardedClose {
  const [unsaved, setUnsaved] = useState(false);
  function close(): void {
    if (unsaved) void confirmDiscard().then(discard => discard && onClose());
    else onClose();
  }
  return { unsaved, setUnsaved, close };
}
