import type { Allowance } from './allow-list';

function allow(reason: string, ...names: string[]): Allowance {
  return { names: names.map(name => `android.permission.${name}`), reason };
}

export const allowedPermissions: Allowance[] = [
  allow("Reaching the company's server", 'INTERNET'),
  allow('Sending the queue when the signal returns', 'ACCESS_NETWORK_STATE'),
  allow('The geofence, while the app is open', 'ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'),
  allow('Face photos and badges', 'CAMERA'),
  allow('Voice samples', 'RECORD_AUDIO'),
  allow('The reminder to clock out', 'POST_NOTIFICATIONS', 'VIBRATE'),
  allow('Resuming background sync and reminders after a restart', 'RECEIVE_BOOT_COMPLETED'),
  allow('Finishing a background sync', 'WAKE_LOCK'),
];
