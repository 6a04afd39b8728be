import type { RingProblem } from '../../services/ring/ringDiscovery';
import type { StatusContent } from '../common/StatusMessage';

export const RING_PROBLEMS: Record<RingProblem, StatusContent> = {
  denied: {
    icon: 'bluetooth',
    title: "Bluetooth isn't allowed",
    message: "Evenkeel needs Bluetooth to reach your ring. Allow it in your phone's settings.",
  },
  off: {
    icon: 'bluetooth',
    title: 'Bluetooth is off',
    message: 'Turn on Bluetooth, then try again.',
  },
  notFound: {
    icon: 'search-outline',
    title: 'No ring found',
    message: 'The ring sleeps when idle. Wear it or put it on its charger, near this phone.',
  },
  unsupported: {
    icon: 'alert-circle-outline',
    title: "This ring isn't supported",
    message: 'We found an O2Ring S, which Evenkeel cannot read. Please use the ring from your kit.',
  },
  interrupted: {
    icon: 'alert-circle-outline',
    title: 'The connection dropped',
    message: 'Nothing was lost. Keep the ring close and try again.',
  },
  unreadableFile: {
    icon: 'alert-circle-outline',
    title: 'A recording was left out',
    message:
      "One recording is damaged or has no believable date, so it wasn't saved. It is still on the ring.",
  },
};
