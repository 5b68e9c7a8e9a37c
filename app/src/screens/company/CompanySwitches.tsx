import { type Company, updateCompany } from '@paband/core/api/company';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from '../../components/feedback/toast';
import { Toggle } from '../../components/inputs/Toggle';
import { Section } from '../../components/layout/Section';
import { ListCard } from '../../components/lists/ListCard';
import { confirm } from '../../components/modals/ask';
import { useApiMutation } from '../../hooks/useApiMutation';

export function CompanySwitches({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation(['company', 'common']);
  const update = useApiMutation(updateCompany);

  function save(body: Partial<Company>): void {
    update.mutateAsync({ body }).then(() => toast.success(t('common:saved')), toast.failure);
  }

  async function switchMap(mapEnabled: boolean): Promise<void> {
    const disclosure = {
      title: t('map.question'),
      message: t('map.disclosure'),
      confirmLabel: t('map.confirm'),
    };
    if (!mapEnabled || (await confirm(disclosure))) save({ mapEnabled });
  }

  return (
    <Section title={t('switches')}>
      <ListCard>
        <Toggle
          inList
          label={t('browser.label')}
          hint={t('browser.hint')}
          value={company.browserPunches}
          disabled={update.isPending}
          onChange={browserPunches => save({ browserPunches })}
        />
        <Toggle
          inList
          label={t('map.label')}
          hint={t('map.hint')}
          value={company.mapEnabled}
          disabled={update.isPending}
          onChange={on => void switchMap(on)}
        />
      </ListCard>
    </Section>
  );
}
