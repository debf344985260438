module.exports = { Image: require('react-native').Image };
