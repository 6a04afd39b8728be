import type { ReactElement } from 'react';
import { useDialer } from '../../hooks/useDialer';
import { Button } from '../common/Button';

export function Call911Button(): ReactElement {
  const dialNumber = useDialer();
  return <Button variant="danger" icon="call" label="Call 911" onPress={() => dialNumber('911')} />;
}
