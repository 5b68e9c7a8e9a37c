import type { CorrectionPreview, PreviewDay } from '@paband/core/api/corrections';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/cards/Card';
import { Chip } from '../../components/cards/Chip';
import { Banner } from '../../components/feedback/Banner';
import { Divider } from '../../components/layout/Divider';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { punchOnDay } from '../../components/punches/words';
import { Text } from '../../components/texts/Text';
import { DayChips } from '../timesheet/DayChips';
import { DayTotals } from '../timesheet/DayTotals';

function Side({ side, day }: { side: 'before' | 'after'; day: PreviewDay }): ReactElement {
  const { t } = useTranslation('review');
  const { punches, ...figures } = day;
  return (
    <Card padding="md">
      <Stack role="group" aria-label={t(`inbox.${side}`)} gap="sm">
        <Row wrap justify="between">
          <Text variant="heading" heading={3}>
            {t(`inbox.${side}`)}
          </Text>
          <DayChips checks day={figures} />
        </Row>
        {punches.length === 0 && <Text color="muted">{t('inbox.noPunches')}</Text>}
        {punches.map(punch => (
          <Row key={punch.type + punch.at} justify="between">
            <Text weight={punch.changed ? 'bold' : 'regular'}>{punchOnDay(punch, day.date)}</Text>
            {punch.changed && (
              <Chip
                tone={side === 'after' ? 'success' : 'danger'}
                label={t(`inbox.changed.${side}`)}
              />
            )}
          </Row>
        ))}
        <Divider />
        <DayTotals day={figures} />
      </Stack>
    </Card>
  );
}

export function BeforeAndAfter({ before, after, obstacle }: CorrectionPreview): ReactElement {
  const { t } = useTranslation('review');
  return (
    <Stack gap="md">
      <Side side="before" day={before} />
      {after && <Side side="after" day={after} />}
      {!!obstacle && <Banner tone="warning" title={t('inbox.blocked')} message={obstacle} />}
    </Stack>
  );
}
