import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../contexts/ThemeContext';
import type { QueryState } from '../../hooks/useDatabaseQuery';
import { Notice } from './Notice';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's data, its error, or a static skeleton while it loads. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const backgroundColor = useColors().surface;
  if (query.isError) {
    return (
      <Notice
        tone="warning"
        text="This couldn't be loaded. Tap to try again."
        onPress={query.refetch}
      />
    );
  }
  if (query.data === undefined) {
    return (
      <View
        accessible
        aria-label="Loading"
        aria-busy
        style={[styles.skeleton, { backgroundColor }]}
      />
    );
  }
  return children(query.data);
}

const styles = StyleSheet.create({ skeleton: { height: 90, borderRadius: RADIUS.card } });
