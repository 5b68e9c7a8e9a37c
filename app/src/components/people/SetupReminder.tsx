import { getSetup, type SetupProgress } from '@paband/core/api/setup';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useAudiences } from '../../navigation/audience';
import { go } from '../../navigation/go';
import { Banner } from '../feedback/Banner';

/** Leads back to the checklist once this screen's step is done, while others remain. */
export function SetupReminder({ step }: { step: keyof SetupProgress }): ReactElement | null {
  const { t } = useTranslation('setup');
  const progress = useApiQuery(getSetup, {}, { enabled: useAudiences().includes('admin') }).data;
  const steps = Object.values(progress ?? {});
  if (!progress?.[step] || steps.every(Boolean)) return null;
  return (
    <Banner
      tone="success"
      icon={ListChecks}
      message={t('checklist.progress', {
        fraction: `${steps.filter(Boolean).length}/${steps.length}`,
      })}
      action={{ label: t('checklist.resume'), onPress: () => go.to('Setup') }}
    />
  );
}
