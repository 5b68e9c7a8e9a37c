import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/useWide';
import { SPACE } from '../../themes/theme';
import { Card } from '../cards/Card';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { TextOrNode } from '../texts/TextOrNode';
import { KeyValue } from './KeyValue';
import type { Column, RecordsProps } from './records';

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md },
  title: { flexShrink: 1 },
  subtitles: { columnGap: SPACE.md, flexDirection: 'row', flexWrap: 'wrap' },
  chips: { marginTop: SPACE.xs },
});

export function RecordCard<Item>({
  item,
  columns: [first, ...others],
  open,
  stripeOf,
  leading,
}: RecordsProps<Item> & { item: Item }): ReactElement {
  const cramped = useCramped();
  const cellsAt = (place: Column<Item>['onCard']): { title: string; value: ReactNode }[] =>
    others
      .filter(column => column.onCard === place)
      .map(({ title, render }) => ({ title, value: render(item) }))
      .filter(({ value }) => !!value || value === 0);
  const corner = cellsAt('corner').map(({ title, value }) => (
    <View key={title} style={{ maxWidth: cramped ? '100%' : '50%' }}>
      <TextOrNode variant="label" align="end">
        {value}
      </TextOrNode>
    </View>
  ));
  const chips = cellsAt('chips');
  return (
    <Card
      gap="sm"
      stripe={stripeOf?.(item)}
      onPress={open && (() => open.onPress(item))}
      style={styles.card}
    >
      <Row gap="md">
        {!cramped && leading?.(item)}
        <Stack grow gap="none">
          <Row wrap={cramped} align="start" justify="between">
            <View style={styles.title}>
              <TextOrNode variant="label">{first?.render(item)}</TextOrNode>
            </View>
            {corner}
          </Row>
          <View style={styles.subtitles}>
            {cellsAt('subtitle').map(({ title, value }) => (
              <TextOrNode key={title} color="muted">
                {value}
              </TextOrNode>
            ))}
          </View>
          {chips.length > 0 && (
            <Row wrap style={styles.chips}>
              {chips.map(({ title, value }) => (
                <TextOrNode key={title}>{value}</TextOrNode>
              ))}
            </Row>
          )}
        </Stack>
      </Row>
      {cellsAt(undefined).map(({ title, value }) => (
        <KeyValue key={title} label={title} value={value} />
      ))}
    </Card>
  );
}
