import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

/** The picture of a switch. `Switch` and `SwitchRow` give it its role and take the press. */
export function Toggle({ value }: { value: boolean }): ReactNode {
  return <Switch value={value} />;
}
