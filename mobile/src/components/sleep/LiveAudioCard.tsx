import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SPACING } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import type { LiveAudioState } from '../../services/ring/liveAudio';
import { AppSlider } from '../common/AppSlider';
import { Button } from '../common/Button';
import { Caption } from '../common/Caption';
import { ListGroup } from '../common/ListGroup';
import { ListRow } from '../common/ListRow';

const PHASES: Record<
  LiveAudioState['phase'],
  { title: string; detail: string; buttonLabel: string }
> = {
  stopped: { title: 'Sleep audio', detail: 'Listen live from your hub', buttonLabel: 'Play' },
  connecting: { title: 'Sleep audio', detail: 'Connecting to your hub', buttonLabel: 'Stop' },
  playing: { title: 'Sleep audio', detail: 'Playing live', buttonLabel: 'Stop' },
  unavailable: {
    title: 'Stream unavailable',
    detail: 'Check that your hub is on and online.',
    buttonLabel: 'Retry',
  },
};

export function LiveAudioCard(): ReactElement {
  const { liveAudio } = useServices();
  const { phase, volume } = useStore(liveAudio.store);
  const { title, detail, buttonLabel } = PHASES[phase];
  const isActive = phase === 'connecting' || phase === 'playing';
  return (
    <ListGroup>
      <ListRow
        icon="headset-outline"
        iconColor={phase === 'unavailable' ? 'negative' : 'sleep'}
        title={title}
        detail={detail}
        actions={
          <Button
            variant="secondary"
            isCompact
            label={buttonLabel}
            onPress={isActive ? liveAudio.stopListening : liveAudio.startListening}
          />
        }
      />
      {isActive && (
        <View style={styles.volume}>
          <Caption>Volume</Caption>
          <AppSlider label="Volume" value={volume} onValueChange={liveAudio.setVolume} />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ volume: { paddingTop: SPACING.md } });
