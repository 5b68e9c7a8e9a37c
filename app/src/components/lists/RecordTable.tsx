import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { SIZE, SPACE } from '../../themes/theme';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';
import { Card } from '../cards/Card';
import { Text } from '../texts/Text';
import { TextOrNode } from '../texts/TextOrNode';
import type { Column, RecordsProps } from './records';

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  row: { alignItems: 'center', flexDirection: 'row', paddingHorizontal: SPACE.sm },
  record: { borderTopWidth: 1, minHeight: SIZE.control },
  content: { flexShrink: 1 },
  opener: { width: SIZE.touch },
});

function cellStyle<Item>({ flex = 1, align }: Column<Item>): ViewStyle {
  return {
    alignItems: 'center',
    flex,
    flexDirection: 'row',
    gap: SPACE.md,
    justifyContent: align === 'end' ? 'flex-end' : 'flex-start',
    padding: 10,
    paddingEnd: align === 'end' ? SPACE.xl : 10,
  };
}

function RecordRow<Item>({
  item,
  columns,
  open,
  stripeOf,
  leading,
}: RecordsProps<Item> & { item: Item }): ReactElement {
  const { t } = useTranslation();
  const { colors, rtl } = useTheme();
  const stripe = stripeOf?.(item);
  const cells = columns.map((column, index) => (
    <View key={column.title} role="cell" style={cellStyle(column)}>
      {index === 0 && leading?.(item)}
      <View style={styles.content}>
        <TextOrNode weight={index === 0 ? 'medium' : 'regular'} align={column.align}>
          {column.render(item)}
        </TextOrNode>
      </View>
    </View>
  ));
  const look = [
    styles.row,
    styles.record,
    { borderColor: colors.divider },
    stripe && { boxShadow: `inset ${rtl ? -5 : 5}px 0 0 ${colors[stripe]}` },
  ];
  if (!open)
    return (
      <View role="row" style={look}>
        {cells}
      </View>
    );
  // A pointer may press anywhere on the row; the keyboard and screen readers get its button.
  return (
    <Touchable
      role="row"
      accessible={false}
      tabIndex={-1}
      onPress={() => open.onPress(item)}
      style={look}
    >
      {cells}
      <View role="cell">
        <IconButton
          icon={ChevronRight}
          directional
          color="muted"
          label={t('action.open', { name: open.nameOf(item) })}
          onPress={() => open.onPress(item)}
        />
      </View>
    </Touchable>
  );
}

export function RecordTable<Item>(props: RecordsProps<Item>): ReactElement {
  const { colors } = useTheme();
  const { label, items, columns, keyOf, open } = props;
  return (
    <Card padding="none" style={styles.frame}>
      <View role="table" aria-label={label}>
        <View role="row" style={[styles.row, { backgroundColor: colors.quietCard }]}>
          {columns.map(column => (
            <View key={column.title} role="columnheader" style={cellStyle(column)}>
              <Text variant="caption" weight="medium" color="muted" align={column.align}>
                {column.title}
              </Text>
            </View>
          ))}
          {open && <View role="cell" style={styles.opener} />}
        </View>
        {items.map(item => (
          <RecordRow key={keyOf(item)} {...props} item={item} />
        ))}
      </View>
    </Card>
  );
}
