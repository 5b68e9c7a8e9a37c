import type { Employee } from '@paband/core/api/employees';
import { kindsNeeded } from '@paband/core/attendance/verification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/cards/Chip';
import { Row } from '../../components/layout/Row';
import { formatDate } from '../../i18n/format';

export function StatusChips({ employee }: { employee: Employee }): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { status, inviteAccepted, role, verify, enrolled, leftOn } = employee;
  if (status === 'inactive') return <Chip label={t('status.inactive')} />;
  const toEnroll = kindsNeeded(verify).filter(kind => !enrolled.includes(kind));
  return (
    <Row wrap gap="xs" style={{ flexShrink: 1 }}>
      <Chip tone="success" label={t('status.active')} />
      {role !== 'employee' && <Chip label={t(`common:role.${role}`)} />}
      {!inviteAccepted && <Chip label={t('status.invited')} />}
      {!!leftOn && (
        <Chip tone="warning" label={t('status.lastDay', { date: formatDate(leftOn) })} />
      )}
      {toEnroll.map(kind => (
        <Chip key={kind} tone="warning" label={t(`status.needs.${kind}`)} />
      ))}
    </Row>
  );
}
