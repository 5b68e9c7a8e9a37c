import type { ImportError, ImportReport } from '@paband/core/api/employee-import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { RecordList } from '../../components/lists/RecordList';
import type { Column } from '../../components/lists/records';

export function ImportErrors({ report }: { report: ImportReport }): ReactElement {
  const { t } = useTranslation('people');
  const columns: Column<ImportError>[] = [
    { title: t('import.row'), render: ({ row }) => t('import.rowNumber', { row }) },
    { title: t('import.column'), onCard: 'corner', render: ({ column }) => column },
    { title: t('import.value'), flex: 1.6, render: ({ value }) => value },
    { title: t('import.cause'), flex: 5, onCard: 'subtitle', render: ({ message }) => message },
  ];
  return (
    <>
      <Banner
        tone="danger"
        title={t('import.faults', { count: report.errorCount })}
        message={t('import.faultsMessage')}
      />
      <RecordList
        label={t('import.faultList')}
        items={report.errors}
        keyOf={({ row, column, value }) => [row, column, value].join()}
        columns={columns}
        stripeOf={() => 'danger'}
        empty={null}
      />
    </>
  );
}
