import { getEmployee } from '@paband/core/api/employees';
import QrCode from 'lucide-react-native/icons/qr-code';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Page } from '../../../components/layout/Page';
import { Text } from '../../../components/texts/Text';
import { useApiQuery } from '../../../hooks/useApiQuery';
import { useSession } from '../../../services/session/session';
import { BadgeCard } from './BadgeCard';

export function MyBadgeScreen(): ReactElement {
  const { t } = useTranslation('kiosk');
  const id = useSession(({ session }) => session?.user?.employeeId ?? '');
  const query = useApiQuery(getEmployee, { params: { id } });
  return (
    <Page width="narrow" onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ name, code, qrToken }) =>
          qrToken ? (
            <>
              <BadgeCard name={name} code={code} qrToken={qrToken} />
              <Text color="muted" align="center">
                {t('mine.how')}
              </Text>
            </>
          ) : (
            <EmptyState icon={QrCode} title={t('badge.noneTitle')} message={t('mine.none')} />
          )
        }
      </QueryView>
    </Page>
  );
}
