import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';

interface CaptionProps {
  children: ReactNode;
  isCentered?: boolean;
}

export function Caption({ children, isCentered }: CaptionProps): ReactElement {
  return (
    <AppText variant="caption" color="textMuted" isCentered={isCentered}>
      {children}
    </AppText>
  );
}
