import { printBadges } from '@paband/core/api/badges';
import { MINUTE } from '@paband/core/time/dates';
import { useApiMutation } from '../../../hooks/useApiMutation';
import { files } from '../../../services/files/files';

interface BadgeSheet {
  save: (employeeIds: string[]) => Promise<void>;
  saving: boolean;
}

export function useBadgeSheet(): BadgeSheet {
  const { mutateAsync, isPending } = useApiMutation(printBadges);
  return {
    save: async employeeIds =>
      files.save('badges.pdf', await mutateAsync({ body: { employeeIds }, timeoutMs: 5 * MINUTE })),
    saving: isPending,
  };
}
