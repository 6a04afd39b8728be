import type { ReactElement } from 'react';
import type { QueryState } from '../../hooks/useDatabaseQuery';
import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { StatusMessage } from './StatusMessage';

interface QueryScreenProps<Data> {
  /** Null data means that the record was deleted. */
  query: QueryState<Data | null>;
  children(data: Data): ReactElement;
}

/** Renders a screen about one record once it has loaded. */
export function QueryScreen<Data>({ query, children }: QueryScreenProps<Data>): ReactElement {
  if (query.data) return children(query.data);
  return (
    <Screen>
      <QueryView query={query}>
        {() => (
          <StatusMessage
            icon="trash-outline"
            title="No longer here"
            message="This was deleted, on this phone or another one."
          />
        )}
      </QueryView>
    </Screen>
  );
}
