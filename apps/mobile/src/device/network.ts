import NetInfo from '@react-native-community/netinfo';

// NetInfo's own probe would call a third party. Whether our server answers is all that matters,
// and the API client finds that out.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has a network at all, now and at each change. */
export function watchNetwork(report: (connected: boolean) => void) {
  return NetInfo.addEventListener(state => report(state.isConnected !== false));
}
