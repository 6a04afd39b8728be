import type { ReactElement } from 'react';
import { useDialer } from '../../hooks/useDialer';
import { Button } from '../common/Button';

interface Call911ButtonProps {
  variant?: 'danger' | 'emergency';
}

export function Call911Button({ variant = 'danger' }: Call911ButtonProps): ReactElement {
  const dialNumber = useDialer();
  return (
    <Button variant={variant} icon="call" label="Call 911" onPress={() => dialNumber('911')} />
  );
}
