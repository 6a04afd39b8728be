import { formatAdherence } from '@evenkeel/domain/adherence';
import type { ReactElement } from 'react';
import { useAdherence } from '../../hooks/useDoses';
import { Card } from '../common/Card';
import { Columns } from '../common/Columns';
import { QueryView } from '../common/QueryView';
import { Statistic } from '../common/Statistic';

interface AdherenceCardProps {
  /** Null for all medications. */
  medicationId: string | null;
}

export function AdherenceCard({ medicationId }: AdherenceCardProps): ReactElement {
  return (
    <QueryView query={useAdherence(medicationId)}>
      {(windows) => (
        <Card title="Doses taken">
          <Columns minWidth={72}>
            {windows.map(({ dayCount, counts }) => (
              <Statistic
                key={dayCount}
                value={formatAdherence(counts)}
                label={`${dayCount} days`}
              />
            ))}
          </Columns>
        </Card>
      )}
    </QueryView>
  );
}
