import { formatWeekdayDate } from '@evenkeel/domain/format';
import { toLocalTime, type LocalTime } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import { ScreenTitle } from '../../components/common/ScreenTitle';
import { SyncNotice } from '../../components/common/SyncNotice';
import { DoseChecklist } from '../../components/doses/DoseChecklist';
import { HelpButton } from '../../components/emergency/HelpButton';
import { OpenHelpNotice } from '../../components/emergency/OpenHelpNotice';
import { LastNightCard } from '../../components/home/LastNightCard';
import { QuickAdd } from '../../components/home/QuickAdd';
import { SeizureFreeCard } from '../../components/home/SeizureFreeCard';
import { TextingNotices } from '../../components/home/TextingNotices';
import { TimerDrafts } from '../../components/home/TimerDrafts';
import { useClock, useToday } from '../../hooks/useClock';
import { useProfile } from '../../hooks/useProfile';
import { useTimeZonePrompt } from '../../hooks/useTimeZonePrompt';

function getGreeting(time: LocalTime): string {
  if (time < '04:00') return 'Hello';
  if (time < '12:00') return 'Good morning';
  return time < '17:00' ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen(): ReactElement {
  const { displayName, timeZone, premium } = useProfile();
  const today = useToday();
  const greeting = useClock((now) => getGreeting(toLocalTime(now, timeZone)));
  useTimeZonePrompt();
  const [firstName] = displayName.split(' ');
  return (
    <Screen footer={<HelpButton />}>
      <ScreenTitle title={`${greeting}, ${firstName}`} subtitle={formatWeekdayDate(today)} />
      <OpenHelpNotice />
      <SyncNotice />
      <TimerDrafts />
      <SeizureFreeCard />
      <QuickAdd />
      <TextingNotices />
      <DoseChecklist />
      {premium && <LastNightCard />}
    </Screen>
  );
}
