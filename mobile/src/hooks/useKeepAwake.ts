import { useEffect, useId } from 'react';
import { useServices } from '../contexts/ServicesContext';

export function useKeepAwake(): void {
  const { display } = useServices().platform;
  const tag = useId();
  useEffect(() => display.keepAwake(tag), [display, tag]);
}
