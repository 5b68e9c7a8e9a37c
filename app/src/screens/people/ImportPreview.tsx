import type { ImportedEmployee, ImportReport } from '@paband/core/api/employee-import';
import { spacedCnic, spacedMobile } from '@paband/core/input/spacing';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/cards/Chip';
import { Banner } from '../../components/feedback/Banner';
import { Row } from '../../components/layout/Row';
import { Section } from '../../components/layout/Section';
import { RecordList } from '../../components/lists/RecordList';
import type { Column } from '../../components/lists/records';
import { formatDate, formatMoney } from '../../i18n/format';
import { nameAmong, type Workplace } from './useWorkplace';

export function ImportPreview({
  report,
  workplace,
}: {
  report: ImportReport;
  workplace: Workplace;
}): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { items, skipped, ignoredColumns } = report;

  function extras({ role, verify, fieldWorker, joinedOn, email }: ImportedEmployee): ReactNode {
    const labels = [
      role !== 'employee' && t(`common:role.${role}`),
      verify !== 'none' && t(`common:verifyMode.${verify}`),
      fieldWorker && t('field.fieldWorker'),
      joinedOn && t('import.joins', { date: formatDate(joinedOn) }),
      email,
    ].flatMap(label => label || []);
    return (
      labels.length > 0 && (
        <Row wrap gap="xs" style={{ flexShrink: 1 }}>
          {labels.map(label => (
            <Chip key={label} label={label} />
          ))}
        </Row>
      )
    );
  }

  const columns: Column<ImportedEmployee>[] = [
    { title: t('field.name'), flex: 1.3, render: ({ name }) => name },
    { title: t('field.code'), flex: 0.9, onCard: 'corner', render: ({ code }) => code },
    { title: t('field.cnic'), flex: 1.6, render: ({ cnic }) => spacedCnic(cnic) },
    { title: t('field.phone'), flex: 1.3, render: ({ phone }) => spacedMobile(phone) },
    {
      title: t('common:term.location'),
      render: ({ locationId }) => nameAmong(workplace.locations, locationId),
    },
    {
      title: t('common:term.schedule'),
      render: ({ scheduleId }) => nameAmong(workplace.schedules, scheduleId),
    },
    {
      title: t('field.salary'),
      flex: 1.3,
      align: 'end',
      render: item => formatMoney(item.monthlySalaryPaisa),
    },
    { title: t('detail.details'), flex: 1.8, onCard: 'chips', render: extras },
  ];

  return (
    <>
      {items.length > 0 && (
        <Banner
          tone="success"
          title={t('import.ready', { count: items.length })}
          message={t('import.readyMessage')}
        />
      )}
      {skipped.length > 0 && <Banner message={t('import.skipped', { count: skipped.length })} />}
      {ignoredColumns.length > 0 && (
        <Banner
          tone="warning"
          message={t('import.ignored', { columns: ignoredColumns.join(', ') })}
        />
      )}
      <RecordList
        label={t('list.title')}
        items={items}
        keyOf={({ code }) => code}
        columns={columns}
        empty={null}
      />
      {skipped.length > 0 && (
        <Section title={t('import.skippedList')}>
          <RecordList
            label={t('import.skippedList')}
            items={skipped}
            keyOf={({ row }) => String(row)}
            columns={[
              { title: t('field.name'), render: ({ name }) => name },
              { title: t('field.code'), onCard: 'corner', render: ({ code }) => code },
              {
                title: t('import.row'),
                onCard: 'subtitle',
                render: ({ row }) => t('import.rowNumber', { row }),
              },
            ]}
            empty={null}
          />
        </Section>
      )}
    </>
  );
}
