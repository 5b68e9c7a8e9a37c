import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useWide } from '../../hooks/useWide';
import { Stack } from '../layout/Stack';
import { RecordCard } from './RecordCard';
import type { RecordsProps } from './records';
import { RecordTable } from './RecordTable';
import { type Paging, ShowMore } from './ShowMore';

const PAGE_SIZE = 50;

interface Props<Item> extends RecordsProps<Item> {
  empty: ReactNode;
  /** The infinite query behind the items, when the server holds more. */
  paging?: Paging;
}

/** A table on a wide screen and cards on a phone, drawn a page at a time. */
export function RecordList<Item>({ empty, paging, ...records }: Props<Item>): ReactNode {
  const wide = useWide();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const loaded = records.items.length;
  if (loaded === 0) return empty;

  const items = records.items.slice(0, limit);
  function showMore(): void {
    const wanted = items.length + PAGE_SIZE;
    setLimit(wanted);
    if (wanted > loaded && paging?.hasNextPage) paging.fetchNextPage();
  }

  return (
    <Stack gap="md">
      {wide ? (
        <RecordTable {...records} items={items} />
      ) : (
        <Stack role="list" aria-label={records.label} gap="md">
          {items.map(item => (
            <View key={records.keyOf(item)} role="listitem">
              <RecordCard {...records} item={item} />
            </View>
          ))}
        </Stack>
      )}
      <ShowMore
        query={{
          hasNextPage: loaded > limit || !!paging?.hasNextPage,
          isFetchingNextPage: !!paging?.isFetchingNextPage,
          fetchNextPage: showMore,
        }}
      />
    </Stack>
  );
}
