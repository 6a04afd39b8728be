import { formatRelativeDate, joinDetails } from '@evenkeel/domain/format';
import {
  formatDailyDose,
  formatMedicationChange,
  listMedicationChanges,
} from '@evenkeel/domain/medicationChanges';
import { formatAmount, formatRegimen } from '@evenkeel/domain/medicationText';
import {
  getMedicationState,
  getScheduleAt,
  listFutureSchedules,
  type MedicationHistory,
} from '@evenkeel/domain/schedules';
import { getSeverityLabel } from '@evenkeel/domain/severity';
import { toLocalDate, type Timestamp } from '@evenkeel/domain/time';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../hooks/useClock';
import { useRecentSideEffects } from '../../hooks/useMedications';
import { useProfile } from '../../hooks/useProfile';
import { Button } from '../common/Button';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScreenTitle } from '../common/ScreenTitle';
import { TimedRow } from '../common/TimedRow';
import { LogDoseButton } from './LogDoseButton';
import { MedicationActions } from './MedicationActions';

interface MedicationDetailsProps {
  medication: MedicationHistory;
}

export function MedicationDetails({ medication }: MedicationDetailsProps): ReactElement {
  const { id: medicationId, endDate } = medication;
  const { navigate } = useNavigation();
  const { timeZone } = useProfile();
  const today = useToday();
  const now = useServices().platform.clock.getNow();
  const { data: sideEffects = [] } = useRecentSideEffects(medicationId);
  const schedule = getScheduleAt(medication, now);
  const state = getMedicationState(medication, now, timeZone);
  const formatDay = (time: Timestamp): string =>
    formatRelativeDate(toLocalDate(time, timeZone), today);

  return (
    <Screen
      footer={
        <Button
          label="Edit medication"
          onPress={() => navigate('MedicationForm', { medication })}
        />
      }
    >
      <ScreenTitle
        title={medication.name}
        subtitle={joinDetails([
          `${formatAmount(schedule.strength, medication.unit)} ${medication.form}`,
          endDate && `Last day: ${formatRelativeDate(endDate, today)}`,
        ])}
      />
      <ListGroup>
        {state === 'stopped' && (
          <ListRow
            icon="pause-outline"
            iconColor="textMuted"
            title="Not taking now"
            detail={`Was ${formatRegimen(medication, schedule)}`}
          />
        )}
        {state === 'active' && (
          <ListRow
            icon="alarm-outline"
            title={formatDailyDose(medication, schedule)}
            detail={formatRegimen(medication, schedule)}
          />
        )}
        {state === 'asNeeded' && (
          <ListRow
            icon="medkit-outline"
            title={formatRegimen(medication, schedule)}
            actions={<LogDoseButton medication={medication} />}
          />
        )}
        {!medication.asNeeded && (
          <ListRow
            icon="calendar-outline"
            title="Dose history"
            onPress={() => navigate('DoseHistory', { medicationId })}
          />
        )}
      </ListGroup>
      <ListGroup title="Planned changes">
        {listFutureSchedules(medication, now).map((step) => (
          <TimedRow
            key={step.id}
            title={formatDailyDose(medication, step)}
            detail={formatRegimen(medication, step)}
            timeText={formatDay(step.effectiveAt)}
          />
        ))}
      </ListGroup>
      <ListGroup title="Dose changes">
        {listMedicationChanges(medication, now, timeZone)
          .reverse()
          .map((change) => (
            <TimedRow
              key={change.at + change.kind}
              title={formatMedicationChange(change)}
              timeText={formatDay(change.at)}
            />
          ))}
      </ListGroup>
      <ListGroup title="Recent side effects">
        {sideEffects.map(({ id, kind, label, severity, at }) => (
          <TimedRow
            key={id}
            icon="warning-outline"
            title={label}
            detail={getSeverityLabel(severity)}
            timeText={formatDay(at)}
            onPress={() => navigate('Effect', { kind, entryId: id })}
          />
        ))}
        <ListRow
          icon="add"
          title="Log a side effect"
          onPress={() => navigate('Effect', { kind: 'side_effect', medicationId })}
        />
      </ListGroup>
      <MedicationActions medication={medication} isStopped={state === 'stopped'} />
    </Screen>
  );
}
