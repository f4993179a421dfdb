import type { ReactNode } from 'react';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Stack } from './Stack';
import { Switch, type SwitchProps } from './Switch';

interface SwitchRowProps extends SwitchProps {
  hint?: string;
  icon?: IconName;
}

export function SwitchRow({
  hint,
  icon,
  ...control
}: SwitchRowProps): ReactNode {
  return (
    <Switch {...control}>
      <Stack grow>
        <ListRow title={control.label} subtitle={hint} icon={icon} />
      </Stack>
    </Switch>
  );
}
