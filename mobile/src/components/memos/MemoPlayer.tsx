import { formatMinutesSeconds } from '@evenkeel/domain/format';
import type { Memo } from '@evenkeel/domain/memos';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAccessibilitySetting } from '../../hooks/useAccessibility';
import { useMemoPlayback } from '../../hooks/useMemoPlayback';
import { AppSlider } from '../common/AppSlider';
import { Button } from '../common/Button';
import { Caption } from '../common/Caption';
import { Card } from '../common/Card';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';

interface MemoPlayerProps {
  memo: Memo;
}

export function MemoPlayer({ memo }: MemoPlayerProps): ReactElement {
  const { state, positionSec, isLoading, togglePlayback, seekTo } = useMemoPlayback(memo);
  // A screen reader adjusts the slider without a touch that completes.
  const hasScreenReader = useAccessibilitySetting('screenReader');
  const isPlaying = state === 'playing';
  return (
    <Card>
      <View>
        <AppSlider
          label="Playback position"
          value={positionSec}
          maximumValue={memo.durationSec}
          onSlidingComplete={seekTo}
          onValueChange={hasScreenReader ? seekTo : undefined}
        />
        <Row justify="space-between">
          <Caption>{formatMinutesSeconds(Math.floor(positionSec))}</Caption>
          <Caption>{formatMinutesSeconds(memo.durationSec)}</Caption>
        </Row>
      </View>
      {state === 'failed' && <Notice tone="warning" text="This memo couldn't be played." />}
      <Button
        variant="secondary"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        isBusy={isLoading}
        onPress={togglePlayback}
      />
    </Card>
  );
}
