import { focusManager } from '@tanstack/react-query';
import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { online } from '@/api/reachability';
import { serverAddress } from '@/api/server-address';
import { useStore } from '@/api/store';
import { serverAnswers } from '@/api/transport';
import { watchNetwork } from '@/device/network';

const PROBE_EVERY_MS = 3000;

const ConnectionContext = createContext(true);

/** Knows whether the server can be reached, and keeps asking while it cannot. */
export function ConnectionProvider({ children }: { children: ReactNode }) {
  const isOnline = useStore(online);
  const origin = useStore(serverAddress);
  const [hasNetwork, setHasNetwork] = useState(true);
  const hadNetwork = useRef(true);

  useEffect(
    () =>
      watchNetwork(connected => {
        setHasNetwork(connected);
        if (!connected) online.set(false);
      }),
    []
  );

  useEffect(() => {
    const watching = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active')
    );
    return () => watching.remove();
  }, []);

  // Probes even with no network: the server may be on this device. A change of network probes at once.
  useEffect(() => {
    if (isOnline || !origin) return;
    let wanted = true;
    let next: ReturnType<typeof setTimeout>;
    const probe = async () => {
      const answers = await serverAnswers(origin);
      if (!wanted) return;
      if (answers) online.set(true);
      else next = setTimeout(() => void probe(), PROBE_EVERY_MS);
    };
    const networkIsBack = hasNetwork && !hadNetwork.current;
    hadNetwork.current = hasNetwork;
    next = setTimeout(() => void probe(), networkIsBack ? 0 : PROBE_EVERY_MS);
    return () => {
      wanted = false;
      clearTimeout(next);
    };
  }, [isOnline, origin, hasNetwork]);

  return <ConnectionContext value={isOnline}>{children}</ConnectionContext>;
}

export function useOnline() {
  return use(ConnectionContext);
}
