const { configure } = require('@testing-library/react-native');

// Generous, so that a busy machine never fails a test. A passing test does not wait for it.
configure({ asyncUtilTimeout: 45_000 });

beforeEach(() => globalThis.phone.reset());

// The whole app runs on real timers against a real server, so answers and list updates arrive
// between a test's steps, as they do on a phone. Tests wait for what they expect to see.
const { error } = console;
console.error = (...words) => /not wrapped in act\(/.test(words[0]) || error(...words);
