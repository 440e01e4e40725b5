import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { Stack } from './layout';
import { content } from './screen';
import { ScreenFrame, type FrameProps } from './screen-frame';

interface Props<T> extends FrameProps {
  items: readonly T[];
  keyOf: (item: T) => string;
  renderItem: (item: T) => ReactElement | null;
  /** Scrolls away above the items. */
  header?: ReactNode;
  /** Shown when there are no items. */
  empty?: ReactNode;
  /** Shown below the items. */
  after?: ReactNode;
  onEndReached?: () => void;
  gap?: number;
}

/** Screen for a list of any length: only the items near the window are drawn. */
export function ListScreen<T>({
  items,
  keyOf,
  renderItem,
  header,
  empty,
  after,
  onEndReached,
  gap = 12,
  ...frame
}: Props<T>): ReactNode {
  return (
    <ScreenFrame {...frame}>
      {(refreshControl) => (
        <FlatList
          testID="page"
          data={items}
          keyExtractor={keyOf}
          renderItem={({ item }) => <View style={{ paddingBottom: gap }}>{renderItem(item)}</View>}
          ListHeaderComponent={
            header ? <Stack style={{ paddingBottom: 12 }}>{header}</Stack> : null
          }
          ListEmptyComponent={<View style={{ flexGrow: 1 }}>{empty}</View>}
          ListFooterComponent={after ? <Stack>{after}</Stack> : null}
          onEndReached={onEndReached}
          initialNumToRender={4}
          maxToRenderPerBatch={6}
          windowSize={5}
          tabIndex={0}
          style={{ flex: 1 }}
          contentContainerStyle={content}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
        />
      )}
    </ScreenFrame>
  );
}
