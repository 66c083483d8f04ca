const { configure } = require('@testing-library/react-native');

// Generous, so that a busy machine never fails a test. A passing test does not wait for it.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => globalThis.phone.reset());
