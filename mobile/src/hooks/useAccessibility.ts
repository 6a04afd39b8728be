import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../contexts/ServicesContext';
import type { AccessibilitySetting } from '../platform/accessibility';

const MIN_WIDTH_FOR_COLUMNS = 340;
const MIN_WIDTH_FOR_DECORATION = 250;

export function useAccessibilitySetting(setting: AccessibilitySetting): boolean {
  const { accessibility } = useServices().platform;
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => accessibility.subscribe(setting, setIsEnabled), [accessibility, setting]);
  return isEnabled;
}

/** Has a screen reader speak `text` whenever it changes. iOS has no live regions. */
export function useAnnouncement(text: string | null | undefined): void {
  const { accessibility } = useServices().platform;
  useEffect(() => {
    if (text) accessibility.announceText(text);
  }, [accessibility, text]);
}

/** True on a small phone or with large text, where side-by-side content must stack. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_COLUMNS;
}

/** True when a long word needs the whole width of a row. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_WIDTH_FOR_DECORATION;
}
