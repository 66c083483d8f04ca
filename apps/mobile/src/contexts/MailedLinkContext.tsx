import { router, useGlobalSearchParams, usePathname, type Href } from 'expo-router';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { sessionCache } from '@/device/session-cache';
import { useSession } from './SessionContext';

const STORAGE_KEY = 'mailed-link';
const DOCUMENT_PATH = /^\/documents\/(?!new$)[\w-]+$/;

interface MailedLink {
  href: string;
  /** The company that it belongs to, until the picker has settled that. */
  companyId?: string;
}

interface AwaitedCompany {
  awaitedCompanyId?: string;
  noteCompanyChosen: () => void;
}

const MailedLinkContext = createContext<AwaitedCompany | null>(null);

/** The address that the app was opened at, if a sign-in or another company stands in its way. */
function useBlockedLink(): MailedLink | undefined {
  const { company, mustChangePassword } = useSession();
  const pathname = usePathname();
  const {
    company: companyId,
    id: _inPath,
    ...query
  } = useGlobalSearchParams<Record<string, string>>();
  const isOpen =
    company && !mustChangePassword && company.companyId === (companyId ?? company.companyId);
  if (isOpen || !(DOCUMENT_PATH.test(pathname) || (companyId && /^\/\w/.test(pathname))))
    return undefined;
  return { href: `${pathname}?${new URLSearchParams(query)}`, companyId };
}

/** Keeps a mailed address through sign-in, a reload and the picker, and opens it over Home. */
export function MailedLinkProvider({ children }: { children: ReactNode }) {
  const [openedAt] = useState(useBlockedLink());
  const [link, setLink] = useState(openedAt);
  const atHome = usePathname() === '/';
  const due = useSession().company && atHome ? link?.href : undefined;

  useEffect(() => {
    if (openedAt) void sessionCache.setItem(STORAGE_KEY, JSON.stringify(openedAt));
    else void sessionCache.getItem(STORAGE_KEY).then(kept => kept && setLink(JSON.parse(kept)));
  }, [openedAt]);

  useEffect(() => {
    if (!due) return;
    router.push(due as Href);
    void sessionCache.removeItem(STORAGE_KEY).finally(() => setLink(undefined));
  }, [due]);

  const awaitedCompanyId = link?.companyId;
  const awaited = useMemo(
    () => ({
      awaitedCompanyId,
      noteCompanyChosen: () => setLink(kept => kept && { href: kept.href })
    }),
    [awaitedCompanyId]
  );
  return <MailedLinkContext value={awaited}>{children}</MailedLinkContext>;
}

export function useMailedLink() {
  const awaited = use(MailedLinkContext);
  if (!awaited) throw new Error('useMailedLink needs a MailedLinkProvider above it');
  return awaited;
}
