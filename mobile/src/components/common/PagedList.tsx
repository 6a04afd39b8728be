import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../contexts/ThemeContext';
import type { PagedQueryState } from '../../hooks/useDatabaseQuery';
import { Divider } from './Divider';
import { QueryView } from './QueryView';
import { SectionHeader } from './SectionHeader';

// Enough to fill the tallest phone.
const INITIAL_ROW_COUNT = 15;

interface PagedListProps<Item> {
  query: PagedQueryState<Item>;
  /** Neighboring items with the same title share a card. */
  getGroupTitle(item: Item): string;
  renderRow(item: Item): ReactElement;
  emptyState: ReactElement;
  header?: ReactElement;
}

/** A virtualized list that looks like a series of `ListGroup`s. */
export function PagedList<Item extends { id: string }>({
  query,
  getGroupTitle,
  renderRow,
  emptyState,
  header,
}: PagedListProps<Item>): ReactElement {
  const colors = useColors();
  const items = query.data ?? [];

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const title = getGroupTitle(item);
    const isOutsideGroup = (neighbor: Item | undefined): boolean =>
      !neighbor || getGroupTitle(neighbor) !== title;
    const isFirst = isOutsideGroup(items[index - 1]);
    const isLast = isOutsideGroup(items[index + 1]);
    return (
      <>
        {isFirst && (
          <View style={styles.groupTitle}>
            <SectionHeader title={title} />
          </View>
        )}
        <View
          style={[
            styles.row,
            { backgroundColor: colors.surface, borderColor: colors.border },
            isFirst && styles.firstRow,
            isLast && styles.lastRow,
          ]}
        >
          {!isFirst && <Divider />}
          {renderRow(item)}
        </View>
      </>
    );
  }

  return (
    <FlatList
      initialNumToRender={INITIAL_ROW_COUNT}
      data={items}
      renderItem={renderItem}
      onEndReached={query.loadNextPage}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <View style={styles.emptyState}>
          <QueryView query={query}>{() => emptyState}</QueryView>
        </View>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md },
  emptyState: { marginTop: SPACING.xl },
  groupTitle: { marginTop: SPACING.lg, marginBottom: SPACING.sm },
  row: { paddingHorizontal: SPACING.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
