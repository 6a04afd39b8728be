import { formatDayHeading } from '@evenkeel/domain/format';
import { useState, type ReactElement } from 'react';
import { ListGroup } from '../../components/common/ListGroup';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { AdherenceCard } from '../../components/doses/AdherenceCard';
import { describeDoseWithTime } from '../../components/doses/describeDose';
import { DoseCalendar } from '../../components/doses/DoseCalendar';
import { Select } from '../../components/forms/Select';
import { useCurrentMinute, useToday } from '../../hooks/useClock';
import { useDayDoses } from '../../hooks/useDoses';
import { useMedications } from '../../hooks/useMedications';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/routes';

export function DoseHistoryScreen({ navigation, route }: ScreenProps<'DoseHistory'>): ReactElement {
  const { timeZone } = useProfile();
  const today = useToday();
  const now = useCurrentMinute();
  const [date, setDate] = useState(today);
  const [medicationId, setMedicationId] = useState(route.params.medicationId ?? null);
  const { data: medications = [] } = useMedications();
  const options = medications
    .filter(({ asNeeded }) => !asNeeded)
    .map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Screen>
      {options.length > 1 && (
        <Select
          label="Medication"
          options={[{ value: '', label: 'All medications' }, ...options]}
          value={medicationId ?? ''}
          onChange={(id) => setMedicationId(id || null)}
        />
      )}
      <AdherenceCard medicationId={medicationId} />
      <DoseCalendar selectedDate={date} medicationId={medicationId} onSelectDate={setDate} />
      <QueryView query={useDayDoses(date)}>
        {(allDoses) => {
          const doses = allDoses.filter(
            (dose) => !medicationId || dose.medicationId === medicationId,
          );
          return (
            <ListGroup title={formatDayHeading(date, today)}>
              {doses.map((dose) => (
                <ListRow
                  key={dose.id}
                  {...describeDoseWithTime(dose, now, timeZone)}
                  onPress={() => navigation.navigate('Dose', { dose })}
                />
              ))}
              {doses.length === 0 && (
                <ListRow
                  icon="calendar-clear-outline"
                  iconColor="textMuted"
                  title="No doses on this day"
                />
              )}
            </ListGroup>
          );
        }}
      </QueryView>
    </Screen>
  );
}
