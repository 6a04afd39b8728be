import { useServices } from '../contexts/ServicesContext';
import { useAction } from './useAction';

export function useDialer(): (phone: string) => void {
  const { links } = useServices().platform;
  return useAction(
    (phone: string) => links.dialNumber(phone),
    "This device couldn't start the call. Please dial from a phone.",
  ).run;
}
