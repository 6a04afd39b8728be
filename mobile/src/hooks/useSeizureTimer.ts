import { useNavigation } from '@react-navigation/native';
import { useServices } from '../contexts/ServicesContext';
import type { SeizureTimer } from '../stores/deviceStore';
import { useDeviceState } from './useDeviceState';

interface SeizureTimerControls {
  runningTimer: SeizureTimer | undefined;
  /** Stopped timers that are neither saved nor discarded, oldest first. */
  drafts: SeizureTimer[];
  /** Starts the timer unless it is running, and shows it. */
  openTimer(): void;
  stopTimer(): void;
  removeTimer(startedAt: string): void;
}

export function useSeizureTimer(): SeizureTimerControls {
  const { clock } = useServices().platform;
  const navigation = useNavigation();
  const [timers, setTimers] = useDeviceState('seizureTimers');
  const runningTimer = timers.find((timer) => !timer.stoppedAt);
  return {
    runningTimer,
    drafts: timers.filter((timer) => timer.stoppedAt),
    openTimer() {
      if (!runningTimer) setTimers([...timers, { startedAt: clock.getNow(), stoppedAt: null }]);
      navigation.navigate('Timer');
    },
    stopTimer: () =>
      setTimers(
        timers.map((timer) => ({ ...timer, stoppedAt: timer.stoppedAt ?? clock.getNow() })),
      ),
    removeTimer: (startedAt) => setTimers(timers.filter((timer) => timer.startedAt !== startedAt)),
  };
}
