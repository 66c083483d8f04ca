const { configure } = require('@testing-library/react-native');
const { format } = require('node:util');

// Generous, so that a busy machine never fails a test. A passing test does not wait for it.
configure({ asyncUtilTimeout: 45_000 });

// React records a stack for each element that it makes, and Jest asks for a hundred frames of each.
Error.stackTraceLimit = 8;

// Each look at one of React Native's exports is a `require`, which Jest resolves afresh.
const reactNative = require('react-native');
for (const name of ['Platform', 'StyleSheet', 'Text', 'View']) {
  Object.defineProperty(reactNative, name, { value: reactNative[name] });
}

let complaints;
console.error = (...words) => complaints.push(format(...words));

beforeEach(() => {
  complaints = [];
  globalThis.phone.reset();
  // The app runs on real timers against a real server, so answers arrive between a test's steps and
  // React schedules its own work, as on a phone. Tests wait for what they expect to see.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// An error that React or a library only logs fails the test all the same.
afterEach(() => expect(complaints).toEqual([]));
