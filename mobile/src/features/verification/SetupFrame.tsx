import type { ReactNode } from 'react';
import { QueryState, type Query } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useGo } from '@/hooks/useGo';
import { SettingsButton } from './SettingsButton';

interface SetupFrameProps<Saved> {
  title: string;
  /** What is being edited. A new account has nothing yet, and nowhere to go back to. */
  query: Query<Saved> | undefined;
  children: (saved?: Saved) => ReactNode;
}

/** The screen around a profile's or a facility's form. */
export function SetupFrame<Saved>({
  title,
  query,
  children,
}: SetupFrameProps<Saved>): ReactNode {
  const go = useGo();
  return (
    <Screen
      title={title}
      width="form"
      scroll={false}
      onBack={query && go.back}
      actions={!query && <SettingsButton />}
    >
      {query ? <QueryState query={query}>{children}</QueryState> : children()}
    </Screen>
  );
}
