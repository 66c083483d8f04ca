import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { requireContext } from 'expo-router/build/testing-library/context-stubs';
import { join } from 'node:path';
import { Profiler } from 'react';
import { queryClient } from '@/api/query-client';
import { online } from '@/api/reachability';
import { adoptSession, endSession, updateSession } from '@/api/session';
import { http } from '@/api/transport';
import { files } from '@/device/files';
import { find, noteCommit } from './gestures';
import { adapterFor } from './network';

const routes = requireContext(join(__dirname, '../../src/app'));

/** The real server, in memory and empty at the start of each test. */
export let server;

beforeEach(async () => {
  server = await globalThis.backstage.openServer();
  http.defaults.adapter = adapterFor(server);
});

afterEach(async () => {
  jest.useRealTimers();
  await closeApp();
  await endSession();
  await Promise.all([AsyncStorage.clear(), files.clear(), server.close()]);
});

/** Ends the process, as it were: only what is in storage is left. */
async function closeApp() {
  await act(async () => cleanup());
  queryClient.clear();
  online.set(true);
}

interface Start {
  /** Starts as this person, signed in earlier on this device. Otherwise the device is as it was left. */
  as?: string;
  /** Their first company unless given. */
  companyId?: string;
  url?: string;
}

/** Starts the whole app on its real routes. Calling it again is a restart, or another person's turn. */
export async function startApp({ as, companyId, url = '/' }: Start = {}) {
  await closeApp();
  if (as) {
    await endSession();
    const member = await server.signIn(as, companyId);
    const { items = [] } = (await member.get('/companies')).body;
    await adoptSession(member.session);
    await updateSession({
      company: items.find(item => item.companyId === member.companyId) ?? null
    });
  }
  render(
    <Profiler id="app" onRender={noteCommit}>
      <ExpoRoot context={routes} location={url} />
    </Profiler>
  );
  await find(/./);
}

export const restart = () => startApp({ url: currentUrl() });

export const currentUrl = () => store.getRouteInfo().pathnameWithParams;
