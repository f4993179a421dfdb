import type { User } from '@mendshift/contract/auth';
import { createContext, use } from 'react';

export const UserContext = createContext<User | null>(null);

/** The signed-in user, kept current. Only screens behind sign-in may ask. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser needs a signed-in user');
  return user;
}
