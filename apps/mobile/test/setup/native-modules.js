// Stand-ins for what only a phone has. Each is as a plain, healthy phone would answer; a test
// changes one with `jest.mocked(fn).mockResolvedValue(...)`, which lasts until the test ends.

globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
process.env.EXPO_PUBLIC_SERVER_URL = 'https://esign.test';
process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';

// The preset's clock is a mock function, which would keep a record of React's every look at it.
globalThis.performance.now = Date.now;

const mockDefaults = new Map();
const mockUsually = implementation => {
  const fn = jest.fn(implementation);
  mockDefaults.set(fn, implementation);
  return fn;
};
const mockKeychain = new Map();
const mockNetworkListeners = new Set();

globalThis.phone = {
  keychain: mockKeychain,
  /** The folders that iCloud's backup has been told to leave out. */
  notBackedUp: [],
  hasNetwork: true,
  isDismissing: false,
  setNetwork(isConnected) {
    this.hasNetwork = isConnected;
    mockNetworkListeners.forEach(listener => listener({ isConnected }));
  },
  reset() {
    this.hasNetwork = true;
    this.isDismissing = false;
    mockKeychain.clear();
    mockDefaults.forEach((implementation, fn) => fn.mockReset().mockImplementation(implementation));
  }
};

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    mockNetworkListeners.add(listener);
    listener({ isConnected: globalThis.phone.hasNetwork });
    return () => mockNetworkListeners.delete(listener);
  }
}));

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'when-unlocked-this-device-only',
  getItemAsync: mockUsually(async key => mockKeychain.get(key) ?? null),
  setItemAsync: mockUsually(async (key, value) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
    mockKeychain.set(key, value);
  }),
  deleteItemAsync: mockUsually(async key => void mockKeychain.delete(key))
}));

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2, IRIS: 3 },
  getEnrolledLevelAsync: mockUsually(async () => 3),
  supportedAuthenticationTypesAsync: mockUsually(async () => [
    require('react-native').Platform.OS === 'ios' ? 2 : 1
  ]),
  authenticateAsync: mockUsually(async () => ({ success: true }))
}));

jest.mock('jail-monkey', () => ({ isJailBroken: mockUsually(() => false) }));

jest.mock('expo-crypto', () => {
  const { randomBytes, randomFillSync, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    getRandomValues: randomFillSync,
    getRandomBytes: count => Uint8Array.from(randomBytes(count))
  };
});

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  ImpactFeedbackStyle: { Light: 'light' },
  selectionAsync: mockUsually(async () => {}),
  impactAsync: mockUsually(async () => {}),
  notificationAsync: mockUsually(async () => {})
}));

jest.mock('expo-clipboard', () => ({
  getStringAsync: mockUsually(async () => ''),
  setStringAsync: mockUsually(async () => true)
}));

jest.mock('expo-localization', () => ({ getLocales: mockUsually(() => [{ languageCode: 'en' }]) }));

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: mockUsually(async () => ({ canceled: true, assets: null }))
}));

jest.mock('expo-sharing', () => ({ shareAsync: mockUsually(async () => {}) }));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: path => `esignbusiness://${path}`,
  resolveScheme: () => 'esignbusiness',
  addEventListener: () => ({ remove() {} })
}));

jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-blur', () => ({ BlurView: 'BlurView' }));
jest.mock('expo-glass-effect', () => ({
  GlassView: 'GlassView',
  isLiquidGlassAvailable: () => require('react-native').Platform.OS === 'ios'
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: () => null }));

// `permission` is what the system answers when asked, and `lens` what the next photo holds.
jest.mock('expo-camera', () => {
  const { useCallback, useEffect, useImperativeHandle, useState } = require('react');
  const { File, Paths } = require('expo-file-system');
  const permission = mockUsually(async () => 'granted');
  const lens = mockUsually(() => 'a face');
  let photos = 0;
  return {
    permission,
    lens,
    useCameraPermissions() {
      const [answer, setAnswer] = useState(null);
      const ask = useCallback(async () => {
        const status = await permission();
        const next = { status, granted: status === 'granted' };
        setAnswer(next);
        return next;
      }, []);
      return [answer, ask, ask];
    },
    CameraView({ ref, onCameraReady }) {
      useEffect(() => onCameraReady(), [onCameraReady]);
      useImperativeHandle(ref, () => ({
        async takePictureAsync() {
          const file = new File(Paths.cache, 'Camera', `${++photos}.jpg`);
          file.create({ intermediates: true });
          file.write(lens());
          return { uri: file.uri };
        }
      }));
      return null;
    }
  };
});

// iOS may never show a modal that mounts while another is being dismissed. Here it never does.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useLayoutEffect, useState } = require('react');
  function Presented(props) {
    const [isLost, setIsLost] = useState(false);
    useLayoutEffect(() => {
      if (require('react-native').Platform.OS !== 'ios') return;
      const { phone } = globalThis;
      setIsLost(phone.isDismissing);
      return () => {
        phone.isDismissing = true;
        setTimeout(() => (phone.isDismissing = false), 20);
      };
    }, []);
    return isLost ? null : createElement('Modal', props);
  }
  const Modal = props => (props.visible === false ? null : createElement(Presented, props));
  return { __esModule: true, default: Modal };
});

jest.mock('react-native-blob-util', () => ({
  ios: { excludeFromBackupKey: async path => globalThis.phone.notBackedUp.push(`file://${path}`) }
}));

// Like the native task, it writes the body whatever the status, and answers nothing once cancelled.
jest.mock('expo-file-system/legacy', () => ({
  FileSystemSessionType: { BACKGROUND: 0, FOREGROUND: 1 },
  createDownloadResumable(url, uri, { headers }, onProgress) {
    const { File } = require('expo-file-system');
    const { http } = require('@/api/transport');
    const cancelling = new AbortController();
    const request = {
      headers,
      responseType: 'arraybuffer',
      signal: cancelling.signal,
      onDownloadProgress: ({ loaded, total }) =>
        onProgress({ totalBytesWritten: loaded, totalBytesExpectedToWrite: total })
    };
    return {
      cancelAsync: async () => cancelling.abort(),
      downloadAsync: () =>
        http.get(url, request).then(
          ({ status, data, headers }) => {
            new File(uri).write('byteLength' in data ? new Uint8Array(data) : JSON.stringify(data));
            return { status, headers: headers.toJSON(), uri };
          },
          error => (cancelling.signal.aborted ? null : Promise.reject(error))
        )
    };
  }
}));

// It decodes a file that starts as a WebP, PNG or JPEG does.
jest.mock('expo-image', () => {
  const { createElement, useEffect, useEffectEvent } = require('react');
  const { File } = require('expo-file-system');
  return {
    Image(props) {
      const decode = useEffectEvent(uri => {
        const file = new File(uri);
        const start = file.exists ? String.fromCharCode(...file.bytesSync().slice(0, 4)) : '';
        (/^(RIFF|.PNG|\xff\xd8)/.test(start) ? props.onLoad : props.onError)?.();
      });
      useEffect(() => decode(props.source.uri), [props.source.uri]);
      return createElement('NativePicture', props);
    }
  };
});

// As on Android: any render with new props loads the file again, and only `setPage` does not.
jest.mock('react-native-pdf', () => {
  const { createElement, useEffect, useImperativeHandle, useState } = require('react');
  return function Pdf(props) {
    const { ref, ...rest } = props;
    const [view, setView] = useState({ loads: 0, showing: 1 });
    useEffect(() => {
      setView(now => ({ loads: now.loads + 1, showing: 1 }));
      props.onLoadComplete();
    }, [props]);
    useImperativeHandle(ref, () => ({
      setPage(showing) {
        setView(now => (now.showing === showing ? now : { ...now, showing }));
        props.onPageChanged(showing);
      }
    }));
    return createElement('NativePdf', { ...rest, ...view });
  };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: mockUsually(() => {}) }
}));

// expo-router's drawer touches InteractionManager as it loads, which is no news in every test.
const { warn } = console;
console.warn = (...words) => /^InteractionManager/.test(words[0]) || warn(...words);

// The real panel shows itself to accessibility from the UI thread, which Jest does not have.
jest.mock('react-native-drawer-layout', () => {
  const { createElement, Fragment } = require('react');
  const { View } = require('react-native');
  return {
    Drawer: ({ open, renderDrawerContent, children }) =>
      createElement(
        Fragment,
        null,
        createElement(View, { 'aria-hidden': open }, children),
        renderDrawerContent()
      )
  };
});
