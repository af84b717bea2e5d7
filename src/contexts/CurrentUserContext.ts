import { createContext, use } from 'react';
import type { User } from '../services/api/generatedApi';

export const CurrentUserContext = createContext<User | null>(null);

export function useCurrentUser(): User {
  const user = use(CurrentUserContext);
  if (!user) throw new Error('useCurrentUser was called outside a signed-in screen');
  return user;
}
