import { getCompany } from '@paband/core/api/company';
import type { ReactElement } from 'react';
import { QueryView } from '../../components/feedback/QueryView';
import { Page } from '../../components/layout/Page';
import { useApiQuery } from '../../hooks/useApiQuery';
import { CompanyForm } from './CompanyForm';
import { CompanySwitches } from './CompanySwitches';
import { DeleteCompanySection } from './DeleteCompanySection';
import { ExportSection } from './ExportSection';

export function CompanyScreen(): ReactElement {
  const query = useApiQuery(getCompany);
  return (
    <Page onRefresh={query.refetch}>
      <QueryView query={query}>
        {company => (
          <>
            {/* Starts afresh when another admin changes what it shows. */}
            <CompanyForm key={`${company.name} ${company.retentionDays}`} company={company} />
            <CompanySwitches company={company} />
            <ExportSection />
            <DeleteCompanySection name={company.name} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
