import { FIRST_AID_CREDIT } from '@evenkeel/domain/firstAid';
import { MEDICATION_CATALOG_CREDIT } from '@evenkeel/domain/medicationSearch';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { Screen } from '../../components/common/Screen';
import { DisclaimerCard } from '../../components/onboarding/DisclaimerCard';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <DisclaimerCard />
      <ListGroup title="Credits">
        <ListRow title="Seizure first aid" detail={FIRST_AID_CREDIT} />
        <ListRow title="Medication search" detail={MEDICATION_CATALOG_CREDIT} />
        <ListRow
          title="Type and icons"
          detail="Inter, under the SIL Open Font License. Ionicons, under the MIT License."
        />
      </ListGroup>
    </Screen>
  );
}
