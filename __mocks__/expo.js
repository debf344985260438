module.exports = {
  uuid: { v4: require('node:crypto').randomUUID },
  requireNativeModule: jest.fn(),
};
