const credentialsByService = new Map();

module.exports = {
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  getGenericPassword: async ({ service }) =>
    credentialsByService.get(service) ?? false,
  setGenericPassword: async (username, password, { service }) => {
    credentialsByService.set(service, { username, password });
    return { service };
  },
  resetGenericPassword: async ({ service }) =>
    credentialsByService.delete(service),
};
