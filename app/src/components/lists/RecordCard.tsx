import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../cards/Card';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { TextOrNode } from '../texts/TextOrNode';
import { KeyValue } from './KeyValue';
import type { Column, RecordsProps } from './records';

export function RecordCard<Item>({
  item,
  columns: [first, ...others],
  open,
  stripeOf,
  leading,
}: RecordsProps<Item> & { item: Item }): ReactElement {
  const cellsAt = (place: Column<Item>['onCard']): { title: string; value: ReactNode }[] =>
    others
      .filter(column => column.onCard === place)
      .map(({ title, render }) => ({ title, value: render(item) }))
      .filter(({ value }) => !!value || value === 0);
  const chips = cellsAt('chips');
  return (
    <Card gap="sm" stripe={stripeOf?.(item)} onPress={open && (() => open.onPress(item))}>
      <Row gap="md">
        {leading?.(item)}
        <Stack grow gap="none">
          <TextOrNode variant="label">{first?.render(item)}</TextOrNode>
          {cellsAt('subtitle').map(({ title, value }) => (
            <TextOrNode key={title} color="muted">
              {value}
            </TextOrNode>
          ))}
        </Stack>
        {cellsAt('corner').map(({ title, value }) => (
          <View key={title} style={{ maxWidth: '45%' }}>
            <TextOrNode variant="label" align="end">
              {value}
            </TextOrNode>
          </View>
        ))}
      </Row>
      {cellsAt(undefined).map(({ title, value }) => (
        <KeyValue key={title} label={title} value={value} />
      ))}
      {chips.length > 0 && (
        <Row wrap>
          {chips.map(({ title, value }) => (
            <TextOrNode key={title}>{value}</TextOrNode>
          ))}
        </Row>
      )}
    </Card>
  );
}
