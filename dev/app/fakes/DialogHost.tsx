import { AppText } from '@evenkeel/mobile/components/common/AppText';
import { Button } from '@evenkeel/mobile/components/common/Button';
import { Card } from '@evenkeel/mobile/components/common/Card';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { FakeDialogs } from './FakeDialogs';

interface DialogHostProps {
  dialogs: FakeDialogs;
}

export function DialogHost({ dialogs }: DialogHostProps): ReactElement | null {
  const dialog = useStore(dialogs.store, ({ openDialogs }) => openDialogs.at(-1));
  if (!dialog) return null;
  return (
    <View testID="dialog" role="alertdialog" style={styles.backdrop}>
      <Card title={dialog.title}>
        <AppText color="textMuted">{dialog.message}</AppText>
        {dialog.actions.map(({ label, isDestructive }) => (
          <Button
            key={label}
            label={label}
            variant={isDestructive ? 'danger' : 'secondary'}
            onPress={() => dialog.closeDialog(label)}
          />
        ))}
        <Button
          variant="plain"
          label={dialog.cancelLabel ?? 'Cancel'}
          onPress={() => dialog.closeDialog(null)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    padding: 32,
    backgroundColor: '#000A',
  },
});
