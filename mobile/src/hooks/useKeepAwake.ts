import { useEffect, useId } from 'react';
import { useServices } from '../contexts/ServicesContext';

export function useKeepAwake(isEnabled = true): void {
  const { display } = useServices().platform;
  const tag = useId();
  useEffect(() => (isEnabled ? display.keepAwake(tag) : undefined), [display, isEnabled, tag]);
}
