import { useSession } from '../../services/session/session';

/** Whether to offer decisions on someone whom the viewer can see. A manager's own go to an admin. */
export function useMayDecide(employeeId: string): boolean {
  const user = useSession(({ session }) => session?.user);
  return user?.role === 'admin' || (user?.role === 'manager' && user.employeeId !== employeeId);
}
