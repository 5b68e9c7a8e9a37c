import type { ReactNode } from 'react';
import type { Tone } from '../../themes/colors';

export interface Column<Item> {
  title: string;
  render: (item: Item) => ReactNode;
  /** The column's share of the table's width. */
  flex?: number;
  align?: 'start' | 'end';
  /** Its place on a phone's card, where the first column is the title. A labelled line by default. */
  onCard?: 'subtitle' | 'corner' | 'chips' | 'hidden';
}

export interface RecordsProps<Item> {
  /** Names the list for screen readers. */
  label: string;
  items: readonly Item[];
  columns: readonly Column<Item>[];
  keyOf: (item: Item) => string;
  open?: { nameOf: (item: Item) => string; onPress: (item: Item) => void };
  stripeOf?: (item: Item) => Tone | undefined;
  leading?: (item: Item) => ReactNode;
}
