import { useState } from 'react';

export interface NumberProps {
  value: number | string | undefined;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  disabled?: boolean;
}

interface TypedNumber {
  number: number;
  set: (value: number) => void;
  input: {
    value: string;
    inputMode: 'numeric';
    selectTextOnFocus: true;
    onChangeText: (text: string) => void;
    onBlur: () => void;
  };
}

/** Lets a bounded number be typed: the text may be empty or out of range until the field is left, and the value never is. */
export function useTypedNumber({
  value,
  onChange,
  min,
  max,
}: NumberProps): TypedNumber {
  const [typed, setTyped] = useState<string>();
  const number = Number(value ?? min);
  const report = (next: number): void =>
    onChange(Math.min(max, Math.max(min, Math.round(next))));

  return {
    number,
    set: (next) => {
      setTyped(undefined);
      report(next);
    },
    input: {
      value: typed ?? String(number),
      inputMode: 'numeric',
      selectTextOnFocus: true,
      onChangeText: (text) => {
        setTyped(text);
        const parsed = Number.parseFloat(text);
        if (!Number.isNaN(parsed)) report(parsed);
      },
      onBlur: () => setTyped(undefined),
    },
  };
}
