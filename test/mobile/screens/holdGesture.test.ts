import { useHoldGesture } from '@evenkeel/mobile/hooks/useHoldGesture';
import { renderHook } from '@testing-library/react-native';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  ['continues', 200, 1],
  ['starts over', 400, 0],
])('a hold %s after the finger lifts for %i ms', (_outcome, liftMs, expectedCount) => {
  const onComplete = jest.fn();
  const hold = renderHook(() => useHoldGesture({ onComplete, onReleasedEarly: jest.fn() })).result
    .current;

  hold.onPressIn();
  jest.advanceTimersByTime(600);
  hold.onPressOut();
  jest.advanceTimersByTime(liftMs);
  hold.onPressIn();
  jest.advanceTimersByTime(400);

  expect(onComplete).toHaveBeenCalledTimes(expectedCount);
});
