import type { PayrollPreview } from '@paband/core/api/payroll';
import type { Payslip } from '@paband/core/api/payslips';
import { matchKey } from '@paband/core/input/match-key';
import { PAYSLIP_LINE_KINDS, type PayslipLineKind } from '@paband/core/payroll/model';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Chip } from '../../components/cards/Chip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SearchBox } from '../../components/inputs/SearchBox';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { RecordList } from '../../components/lists/RecordList';
import type { Column } from '../../components/lists/records';
import { Text } from '../../components/texts/Text';
import { useWide } from '../../hooks/useWide';
import { formatMoney } from '../../i18n/format';
import { PayslipSheet } from './PayslipSheet';

const SEARCHED_FROM = 10;
// In a narrower window a table of every line would break its amounts in two.
const ROOM_FOR_ALL_LINES = 1240;

const SIGNED_AMOUNTS: Record<PayslipLineKind | 'adjustments', (payslip: Payslip) => number> = {
  base: payslip => payslip.basePaisa,
  absence: payslip => -payslip.absenceDeductPaisa,
  late: payslip => -payslip.lateDeductPaisa,
  overtime: payslip => payslip.otPaisa,
  one_off: payslip => payslip.oneOffPaisa,
  adjustments: payslip => payslip.netPaisa - payslip.basePaisa,
};

function matching(payslips: Payslip[], search: string): Payslip[] {
  if (!search) return payslips;
  const key = matchKey(search);
  return payslips.filter(each =>
    matchKey(`${each.employeeName} ${each.employeeCode}`).includes(key),
  );
}

export function PayslipTable({ preview }: { preview: PayrollPreview }): ReactElement {
  const { t } = useTranslation(['payroll', 'common']);
  const [search, setSearch] = useState('');
  const [openId, setOpenId] = useState<string>();
  const { width } = useWindowDimensions();
  const cramped = useWide() && width < ROOM_FOR_ALL_LINES;
  const { period, items, warnings } = preview;
  const opened = items.find(({ id }) => id === openId);

  function person({ employeeId, employeeName, employeeCode }: Payslip): ReactElement {
    const count = warnings.filter(warning => warning.employeeId === employeeId).length;
    return (
      <Stack gap="none">
        <Text variant="label">{employeeName}</Text>
        <Row wrap>
          <Text color="muted">{employeeCode}</Text>
          {count > 0 && <Chip tone="warning" label={t('warnings.count', { count })} />}
        </Row>
      </Stack>
    );
  }

  const kinds = cramped ? (['base', 'adjustments'] as const) : PAYSLIP_LINE_KINDS;
  const amounts = kinds.map((kind): Column<Payslip> => ({
    title: t(`payslip.line.${kind}`),
    align: 'end',
    render(payslip) {
      const paisa = SIGNED_AMOUNTS[kind](payslip);
      return paisa !== 0 && formatMoney(paisa);
    },
  }));

  return (
    <>
      {(items.length >= SEARCHED_FROM || !!search) && (
        <SearchBox label={t('run.search')} onSearch={setSearch} />
      )}
      <RecordList
        label={t('run.payslips')}
        items={matching(items, search)}
        keyOf={payslip => payslip.id}
        columns={[
          { title: t('common:term.employee'), flex: 1.8, render: person },
          ...amounts,
          {
            title: t('payslip.net'),
            align: 'end',
            flex: 1.1,
            onCard: 'corner',
            render: payslip => <Text weight="bold">{formatMoney(payslip.netPaisa)}</Text>,
          },
        ]}
        open={{ nameOf: payslip => payslip.employeeName, onPress: ({ id }) => setOpenId(id) }}
        empty={<EmptyState icon={SearchX} tone="muted" title={t('run.noMatch')} />}
      />
      {opened && (
        <PayslipSheet
          payslip={opened}
          issued={period.status === 'finalized'}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
