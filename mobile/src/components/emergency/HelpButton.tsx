import { isHelpRecipient } from '@evenkeel/domain/caregivers';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../contexts/ThemeContext';
import { useCaregivers } from '../../hooks/useCaregivers';
import { QueryView } from '../common/QueryView';
import { EnabledHelpButton } from './EnabledHelpButton';
import { HelpButtonLabel } from './HelpButtonLabel';

export function HelpButton(): ReactElement {
  const backgroundColor = useColors().surfaceRaised;
  return (
    <QueryView query={useCaregivers()}>
      {(caregivers) => {
        const recipients = caregivers.filter(isHelpRecipient);
        if (recipients.length > 0) return <EnabledHelpButton recipients={recipients} />;
        const pendingCaregiver = caregivers.find(
          ({ status, receivesHelp }) => status === 'pending' && receivesHelp,
        );
        const hint = pendingCaregiver
          ? `Works once ${pendingCaregiver.name} replies YES`
          : 'Add a caregiver to turn this on';
        return (
          <View
            accessible
            role="button"
            aria-disabled
            aria-label={`Help. ${hint}`}
            style={[styles.button, { backgroundColor }]}
          >
            <HelpButtonLabel title="Help" detail={hint} color="textMuted" />
          </View>
        );
      }}
    </QueryView>
  );
}

const styles = StyleSheet.create({ button: { borderRadius: RADIUS.card } });
