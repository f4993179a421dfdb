import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { Split } from '@/components/ui/Split';
import type { ScreenProps } from '@/constants/screens';
import { useFindAccountsInfiniteQuery } from '@/features/verification/api';
import { AccountCard } from '@/features/verification/components/AccountCard';
import { RoleSegments } from '@/features/verification/components/RoleSegments';
import { SubmissionPane } from '@/features/verification/SubmissionPane';
import { useAccountList } from '@/features/verification/useAccountList';
import { useDebounced } from '@/hooks/useDebounced';

export function AccountsScreen(props: ScreenProps<'Accounts'>): ReactNode {
  const { t } = useTranslation();
  const { role, setRole, selectedId, open } = useAccountList(props);
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const accounts = useFindAccountsInfiniteQuery({ query: { role, search } });

  const empty = search ? (
    <EmptyState
      icon="search"
      title={t('verification.accounts.noMatch')}
      message={t('verification.accounts.noMatchMessage')}
      action={{
        label: t('verification.accounts.clear'),
        onPress: () => setTyped(''),
      }}
    />
  ) : (
    <EmptyState
      icon="users"
      title={t('verification.accounts.none')}
      message={t('verification.accounts.noneMessage')}
    />
  );

  return (
    <Split
      icon="users"
      favor="detail"
      placeholder={t('verification.accounts.placeholder')}
      detail={
        selectedId && <SubmissionPane key={selectedId} userId={selectedId} />
      }
    >
      <Screen
        title={t('common.screens.Accounts')}
        scroll={false}
        header={
          <SearchField
            label={t('verification.accounts.search')}
            value={typed}
            onChange={setTyped}
            maxLength={100}
          />
        }
      >
        <PagedList
          query={accounts}
          header={<RoleSegments value={role} onChange={setRole} />}
          keyOf={({ userId }) => userId}
          renderItem={(account) => (
            <AccountCard
              account={account}
              selected={account.userId === selectedId}
              onPress={() => open(account.userId)}
            />
          )}
          empty={empty}
        />
      </Screen>
    </Split>
  );
}
