// A host element, so that a test can read the player's props and fire its events.
module.exports = { __esModule: true, default: 'Video' };
