import { signUpRoles } from '@mendshift/contract/auth';
import type { Account } from '@mendshift/contract/verification';
import type { ScreenProps } from '@/constants/screens';
import { useGo } from '@/hooks/useGo';
import { useIsWide } from '@/theme';

interface AccountList {
  role: Account['role'] | undefined;
  setRole: (role: Account['role'] | undefined) => void;
  /** The account in the side panel. */
  selectedId: string | undefined;
  open: (userId: string) => void;
}

/** The filter and the selection of a verifier's list, kept in its address. */
export function useAccountList({
  route: { params },
  navigation,
}: ScreenProps<'Queue' | 'Accounts'>): AccountList {
  const go = useGo();
  const isWide = useIsWide();
  return {
    role: signUpRoles.find((role) => role === params?.segment),
    setRole: (segment) => navigation.setParams({ segment }),
    selectedId: isWide ? params?.selected : undefined,
    open: (userId) =>
      isWide
        ? navigation.setParams({ selected: userId })
        : go.to('Submission', { userId }),
  };
}
