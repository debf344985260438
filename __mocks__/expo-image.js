const { createElement } = require('react');
const { Image: NativeImage } = require('react-native');

function Image(props) {
  return createElement(NativeImage, props);
}

Image.clearDiskCache = jest.fn(async () => true);

module.exports = { Image };
