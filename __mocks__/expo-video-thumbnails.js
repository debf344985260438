const { randomUUID } = require('node:crypto');
const { pathToFileURL } = require('node:url');

const POSTER_SIZE = { width: 320, height: 180 };

async function getThumbnailAsync() {
  const {
    CachesDirectoryPath,
    writeFile,
  } = require('@dr.pogodin/react-native-fs');
  const { ImageFormat, Skia } = require('@shopify/react-native-skia');
  const path = `${CachesDirectoryPath}/${randomUUID()}.jpg`;
  const frame = Skia.Surface.Make(
    POSTER_SIZE.width,
    POSTER_SIZE.height,
  ).makeImageSnapshot();
  await writeFile(path, frame.encodeToBase64(ImageFormat.JPEG, 60), 'base64');
  return { uri: pathToFileURL(path).href, ...POSTER_SIZE };
}

module.exports = { getThumbnailAsync: jest.fn(getThumbnailAsync) };
