import { activationRequestSchema } from '@evenkeel/domain/kits';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { activateKit } from '../../services/account/profile';
import { Card } from '../common/Card';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../forms/SubmitButton';
import { TextField } from '../forms/TextField';
import { SleepDisclaimer } from './SleepDisclaimer';

export function KitActivation(): ReactElement {
  const services = useServices();
  const form = useValidatedForm(activationRequestSchema, { code: '' });
  return (
    <Screen
      footer={
        <SubmitButton
          form={form}
          label="Activate kit"
          onSubmit={({ code }) => activateKit(services, code)}
        />
      }
    >
      <ListGroup title="The sleep kit includes">
        <ListRow
          icon="ellipse-outline"
          iconColor="sleep"
          title="A ring"
          detail="Records oxygen, heart rate and motion overnight"
        />
        <ListRow
          icon="tablet-landscape-outline"
          iconColor="sleep"
          title="A bedside hub"
          detail="Streams the room's sound to your phone"
        />
        <ListRow icon="chatbubbles-outline" iconColor="sleep" title="Unlimited technical support" />
      </ListGroup>
      <Card>
        <TextField
          control={form.control}
          name="code"
          label="Activation code"
          placeholder="XXXX-XXXX-XXXX"
          hint="It is on the card in your kit."
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <SleepDisclaimer />
    </Screen>
  );
}
