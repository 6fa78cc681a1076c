import type { ReactNode } from 'react';

export interface RisingPanelProps {
  topInset: number;
  bottomInset: number;
  onClose: () => void;
  children: ReactNode;
}
