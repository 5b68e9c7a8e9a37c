import type { Employee } from '@paband/core/api/employees';
import { type Enrollment, listEnrollments } from '@paband/core/api/enrollments';
import { kindsNeeded } from '@paband/core/attendance/verification';
import { BIOMETRIC_KINDS, type BiometricKind } from '@paband/core/attendance/vocabulary';
import { localDate } from '@paband/core/time/dates';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import QrCode from 'lucide-react-native/icons/qr-code';
import ScanFace from 'lucide-react-native/icons/scan-face';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { QueryView } from '../../components/feedback/QueryView';
import { Icon } from '../../components/icons/Icon';
import { Section } from '../../components/layout/Section';
import { ListCard } from '../../components/lists/ListCard';
import { ListRow } from '../../components/lists/ListRow';
import { useApiQuery } from '../../hooks/useApiQuery';
import { formatDate } from '../../i18n/format';
import { go } from '../../navigation/go';

const ICONS = { face: ScanFace, voice: Mic };

/** What an admin sets up so that someone can punch: face, voice and badge. */
export function ClockingActions({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { id, verify } = employee;
  const enrollments = useApiQuery(listEnrollments, { params: { id } });

  function standing(
    kind: BiometricKind,
    all: Enrollment[],
  ): { subtitle: string; trailing?: ReactNode } {
    const enrollment = all.find(each => each.kind === kind && each.status === 'enrolled');
    if (enrollment) {
      const date = formatDate(localDate(Date.parse(enrollment.enrolledAt)));
      return {
        subtitle: t('detail.enrolledOn', { date }),
        trailing: <Icon icon={Check} color="success" />,
      };
    }
    return kindsNeeded(verify).includes(kind)
      ? {
          subtitle: t('detail.enrollNeeded'),
          trailing: <Icon icon={TriangleAlert} color="warning" />,
        }
      : { subtitle: t('detail.enrollNotNeeded') };
  }

  return (
    <Section title={t('form.clocking')}>
      <QueryView query={enrollments}>
        {({ items }) => (
          <>
            {items
              .flatMap(each => each.possibleDoubles)
              .map(({ employeeId, name }) => (
                <Banner
                  key={employeeId}
                  tone="warning"
                  title={t('detail.doubleTitle', { name })}
                  message={t('detail.doubleMessage')}
                  action={{
                    label: t('common:action.open', { name }),
                    onPress: () => go.to('Employee', { id: employeeId }),
                  }}
                />
              ))}
            <ListCard>
              {BIOMETRIC_KINDS.map(kind => (
                <ListRow
                  key={kind}
                  icon={ICONS[kind]}
                  title={t(`detail.enroll.${kind}`)}
                  {...standing(kind, items)}
                  onPress={() => go.to('Enroll', { id, kind })}
                />
              ))}
              <ListRow
                icon={QrCode}
                title={t('detail.badge')}
                subtitle={t('detail.badgeHint')}
                onPress={() => go.to('Badge', { id })}
              />
            </ListCard>
          </>
        )}
      </QueryView>
    </Section>
  );
}
