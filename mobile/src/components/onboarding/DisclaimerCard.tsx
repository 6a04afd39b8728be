import { WELLNESS_DISCLAIMER } from '@evenkeel/domain/disclaimer';
import type { ReactElement } from 'react';
import { BulletList } from '../common/BulletList';
import { Card } from '../common/Card';

const STATEMENTS = [
  WELLNESS_DISCLAIMER,
  'It does not detect seizures or contact emergency services. In an emergency, call 911.',
  'Texts and reminders can arrive late or not at all.',
  'Talk with your doctor before you change any medication.',
];

export function DisclaimerCard(): ReactElement {
  return (
    <Card title="What Evenkeel is, and is not">
      <BulletList items={STATEMENTS} icon="information-circle-outline" />
    </Card>
  );
}
