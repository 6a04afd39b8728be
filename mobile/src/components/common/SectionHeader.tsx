import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Row } from './Row';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between">
      <AppText variant="overline" color="textMuted" role="heading">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="label" color="textMuted">
          {detail}
        </AppText>
      ) : null}
    </Row>
  );
}
