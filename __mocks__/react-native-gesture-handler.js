// The library's own jestSetup.js leaves this call in, and Jest has no UI runtime to bind to.
jest.mock(
  'react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings',
  () => ({ installUIRuntimeBindings: jest.fn() }),
);

module.exports = jest.requireActual('react-native-gesture-handler');
