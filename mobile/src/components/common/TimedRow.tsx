import { joinDetails } from '@evenkeel/domain/format';
import type { ReactElement } from 'react';
import { useIsNarrowLayout } from '../../hooks/useAccessibility';
import { Caption } from './Caption';
import { ListRow, type RowContent } from './ListRow';

interface TimedRowProps extends RowContent {
  timeText: string;
  onPress?(): void;
}

/** A row with a time at its end, or in its detail when the row is narrow. */
export function TimedRow({ timeText, ...rowProps }: TimedRowProps): ReactElement {
  if (useIsNarrowLayout()) {
    return (
      <ListRow {...rowProps} detail={joinDetails([timeText, rowProps.detail])} accessory={null} />
    );
  }
  return <ListRow {...rowProps} accessory={<Caption>{timeText}</Caption>} />;
}
