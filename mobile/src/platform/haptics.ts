import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

export type HapticEffect = 'selection' | 'impact' | 'success';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

const EFFECT_PLAYERS: Record<HapticEffect, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Heavy),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const expoHaptics: Haptics = { playEffect: (effect) => void EFFECT_PLAYERS[effect]() };
