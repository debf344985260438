const { configure } = require('@testing-library/react-native');

// Screens wait for real HTTP requests, and the first render of a file also transforms its modules.
configure({ asyncUtilTimeout: 20_000 });

// Replies arrive between the test's steps, so state updates outside act() are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
