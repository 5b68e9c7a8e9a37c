import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../services/session/session';

/** `staff` is anyone with an employee record, whatever their role. An owner has none. */
export type Audience = 'signedOut' | 'kiosk' | 'employee' | 'manager' | 'admin' | 'staff';

export function useAudiences(): Audience[] {
  return useSession(
    useShallow(({ session }): Audience[] => {
      if (!session) return ['signedOut'];
      if (!session.user) return ['kiosk'];
      return session.user.employeeId ? [session.user.role, 'staff'] : [session.user.role];
    }),
  );
}

export function isFor(
  viewer: readonly Audience[],
  { audience }: { audience: readonly Audience[] },
): boolean {
  return audience.some(one => viewer.includes(one));
}
