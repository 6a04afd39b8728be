import { formatMinutesSeconds, joinDetails } from '@evenkeel/domain/format';
import { MEMO_TAG_LABELS, type Memo } from '@evenkeel/domain/memos';
import type { RowContent } from '../common/ListRow';

export function describeMemo({ title, tag, durationSec, includeInReport }: Memo): RowContent {
  return {
    icon: 'mic-outline',
    iconColor: 'sleep',
    title,
    detail: joinDetails([
      MEMO_TAG_LABELS[tag],
      formatMinutesSeconds(durationSec),
      includeInReport && 'In report',
    ]),
  };
}
