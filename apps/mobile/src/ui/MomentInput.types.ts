import type { LabelledProps } from './Labelled';

export interface MomentInputProps extends LabelledProps {
  mode: 'date' | 'datetime';
  value: Date | undefined;
  min: Date | undefined;
  max: Date | undefined;
  onChange: (value: Date | undefined) => void;
}
