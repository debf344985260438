const { addNetworkListener } = require('../../test/app/network');

module.exports = { configure: jest.fn(), addEventListener: addNetworkListener };
