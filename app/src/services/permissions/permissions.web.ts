import type { PermissionKind, Permissions, PermissionState } from './types';

// Safari and Firefox go on answering "prompt" after a grant that lasts only for this visit.
const grantedThisVisit = new Set<PermissionKind>();

function promptForLocation(): Promise<boolean> {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      error => resolve(error.code !== error.PERMISSION_DENIED),
      // Counted from the person's answer, which is all that is wanted here.
      { timeout: 500 },
    );
  });
}

async function promptForMedia(wanted: MediaStreamConstraints): Promise<boolean> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia(wanted);
    for (const track of stream.getTracks()) track.stop();
    return true;
  } catch (error) {
    // A missing or busy device is no refusal. Whatever then tries to use it says so.
    return !(error instanceof DOMException && error.name === 'NotAllowedError');
  }
}

async function check(kind: PermissionKind): Promise<PermissionState> {
  if (!isSecureContext) return 'insecure_origin';
  const { state } = await navigator.permissions.query({
    name: kind === 'location' ? 'geolocation' : kind,
  });
  if (state === 'denied') return 'blocked';
  return state === 'granted' || grantedThisVisit.has(kind) ? 'granted' : 'denied';
}

export const permissions: Permissions = {
  check,

  async ask(kind) {
    const state = await check(kind);
    if (state !== 'denied') return state;
    const allowed = await (kind === 'location'
      ? promptForLocation()
      : promptForMedia({ video: kind === 'camera', audio: kind === 'microphone' }));
    if (allowed) grantedThisVisit.add(kind);
    return check(kind);
  },
};
