import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { QueryResult } from '../../hooks/useStoreQuery';
import QueryView from '../QueryView';
import Stack from '../Stack';
import ScreenFrame, { type ScreenFrameProps } from './ScreenFrame';
import { useScrollProps } from './useScrollProps';

interface Props<Item> extends ScreenFrameProps {
  query: QueryResult<Item[]> & { loadMore?(): void };
  renderItem(item: Item, index: number): ReactElement;
  emptyState: ReactNode;
}

/** A virtualised list screen. `children` scroll above the items. */
export default function ListScreen<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  children,
  ...frameProps
}: Props<Item>): ReactElement {
  const scrollProps = useScrollProps(true);
  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        {...scrollProps}
        data={query.data}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => renderItem(item, index)}
        // The default keeps 21 screens of rows mounted.
        windowSize={5}
        onEndReached={query.loadMore}
        ListHeaderComponent={children ? <Stack>{children}</Stack> : null}
        ListEmptyComponent={<QueryView query={query}>{() => emptyState}</QueryView>}
      />
    </ScreenFrame>
  );
}
