import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { Notice } from './Notice';

interface OfflineNoticeProps {
  text: string;
}

/** For a screen whose action needs the server. */
export function OfflineNotice({ text }: OfflineNoticeProps): ReactElement | null {
  const { isOnline } = useStore(useServices().networkStore);
  return isOnline ? null : <Notice icon="cloud-offline-outline" text={text} />;
}
