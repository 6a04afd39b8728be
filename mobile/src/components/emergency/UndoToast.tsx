import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { useColors } from '../../contexts/ThemeContext';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';

interface UndoToastProps {
  remainingSec: number;
  onUndo(): void;
}

export function UndoToast({ remainingSec, onUndo }: UndoToastProps): ReactElement {
  return (
    <View style={[styles.toast, { backgroundColor: useColors().surfaceRaised }]}>
      <AppText variant="strong">Texting in {remainingSec} sec</AppText>
      <Button label="Undo" onPress={onUndo} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.card,
  },
});
