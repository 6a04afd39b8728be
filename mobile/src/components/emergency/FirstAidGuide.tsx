import {
  CALL_911_REASONS,
  FIRST_AID_CREDIT,
  FIRST_AID_STEPS,
  FIRST_AID_WARNINGS,
} from '@evenkeel/domain/firstAid';
import type { ReactElement } from 'react';
import { BulletList } from '../common/BulletList';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Call911Button } from './Call911Button';

export function FirstAidGuide(): ReactElement {
  return (
    <>
      <Card title="How to help">
        <BulletList items={FIRST_AID_STEPS} />
      </Card>
      <Card title="What not to do">
        <BulletList items={FIRST_AID_WARNINGS} icon="close" color="negative" />
      </Card>
      <Card title="Call 911 if">
        <BulletList items={CALL_911_REASONS} icon="alert-circle-outline" color="negative" />
        <Call911Button />
      </Card>
      <Caption isCentered>{FIRST_AID_CREDIT}</Caption>
    </>
  );
}
