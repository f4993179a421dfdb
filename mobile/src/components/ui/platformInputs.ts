import type { IconName } from './Icon';

/** Props of the inputs that phones and browsers each draw their own way. */

export interface SliderTrackProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  icon?: IconName;
  /** `YYYY-MM-DD` or `HH:mm`; empty until one is chosen. */
  value: string;
  /** The value in words, or the placeholder. */
  text: string;
  min?: string;
  max?: string;
  invalid: boolean;
  disabled?: boolean;
  onChange: (value: string) => void;
}
