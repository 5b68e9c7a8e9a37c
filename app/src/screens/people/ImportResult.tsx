import type { ImportedEmployee } from '@paband/core/api/employee-import';
import { spacedCode, spacedMobile } from '@paband/core/input/spacing';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { Stack } from '../../components/layout/Stack';
import { RecordList } from '../../components/lists/RecordList';
import type { Column } from '../../components/lists/records';
import { InviteSheetButton } from './InviteSheetButton';

export function ImportResult({ items }: { items: ImportedEmployee[] }): ReactElement {
  const { t } = useTranslation('people');
  const [codesReplaced, setCodesReplaced] = useState(false);
  const columns: Column<ImportedEmployee>[] = [
    { title: t('field.name'), render: ({ name }) => name },
    { title: t('field.code'), onCard: 'hidden', render: ({ code }) => code },
    { title: t('field.phone'), onCard: 'subtitle', render: ({ phone }) => spacedMobile(phone) },
    {
      title: t('invite.code'),
      onCard: 'corner',
      render: ({ inviteCode }) => inviteCode && spacedCode(inviteCode),
    },
  ];
  return (
    <>
      <Banner
        tone="success"
        title={t('import.done', { count: items.length })}
        message={t(codesReplaced ? 'import.useSheet' : 'import.doneMessage')}
      />
      <Stack align="start">
        <InviteSheetButton onReplaced={() => setCodesReplaced(true)} />
      </Stack>
      {!codesReplaced && (
        <RecordList
          label={t('list.title')}
          items={items}
          keyOf={({ code }) => code}
          columns={columns}
          empty={null}
        />
      )}
    </>
  );
}
