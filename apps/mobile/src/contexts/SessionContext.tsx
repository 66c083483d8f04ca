import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { persistence, queryClient } from '@/api/query-client';
import { restoreServerAddress } from '@/api/server-address';
import { restoreSession, sessionState, type SessionState } from '@/api/session';
import { useStore } from '@/api/store';

const SessionContext = createContext<SessionState | null>(null);

/** Shows nothing until the saved session is back, so that a reload or a link stays on its route. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const session = useStore(sessionState);
  const [restored, setRestored] = useState(false);

  useEffect(() => {
    void Promise.allSettled([restoreServerAddress(), restoreSession()]).then(() =>
      setRestored(true)
    );
  }, []);

  if (!restored) return null;
  return (
    <SessionContext value={session}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistence}>
        {children}
      </PersistQueryClientProvider>
    </SessionContext>
  );
}

export function useSession() {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider above it');
  return session;
}

/** The signed-in user, for any screen behind the drawer. */
export function useUser() {
  const { user } = useSession();
  if (!user) throw new Error('useUser needs a signed-in user');
  return user;
}
