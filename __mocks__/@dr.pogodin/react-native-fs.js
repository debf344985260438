// Backed by a temp directory and real HTTP, with the library's own failure shapes.
const fs = require('node:fs');
const http = require('node:http');
const os = require('node:os');
const { join } = require('node:path');
const { text } = require('node:stream/consumers');
const { pipeline } = require('node:stream/promises');

const BOUNDARY = '----react-native-fs-boundary';

const containerDirectory = fs.mkdtempSync(
  join(os.tmpdir(), 'inkfield-device-'),
);
afterAll(() => fs.rmSync(containerDirectory, { recursive: true, force: true }));

function createDirectory(name) {
  const directory = join(containerDirectory, name);
  fs.mkdirSync(directory);
  return directory;
}

function normalizePath(path) {
  return path.replace(/^file:\/\//, '');
}

const controllersByJobId = new Map();

function startJob(run) {
  const jobId = controllersByJobId.size + 1;
  const controller = new AbortController();
  controllersByJobId.set(jobId, controller);
  return { jobId, promise: run(jobId, controller.signal) };
}

function stopJob(jobId) {
  controllersByJobId.get(jobId)?.abort();
}

function sendRequest(url, options, body, onSent) {
  return new Promise((resolve, reject) => {
    http
      .request(url, { ...options, agent: false }, resolve)
      .on('error', reject)
      .end(body, onSent);
  });
}

async function encodeMultipart(fields, files) {
  const parts = Object.entries(fields).map(
    ([name, value]) =>
      `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"\r\n\r\n${value}\r\n`,
  );
  for (const { name, filename, filepath, filetype } of files) {
    parts.push(
      `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"; filename="${filename}"\r\nContent-Type: ${filetype}\r\n\r\n`,
      await fs.promises.readFile(filepath),
      '\r\n',
    );
  }
  parts.push(`--${BOUNDARY}--\r\n`);
  return Buffer.concat(parts.map(part => Buffer.from(part)));
}

function uploadFiles({
  toUrl,
  method = 'POST',
  headers,
  fields = {},
  files,
  progress,
}) {
  return startJob(async (jobId, signal) => {
    const body = await encodeMultipart(fields, files);
    const response = await sendRequest(
      toUrl,
      {
        method,
        signal,
        headers: {
          'Content-Type': `multipart/form-data; boundary=${BOUNDARY}`,
          ...headers,
        },
      },
      body,
      () =>
        progress?.({
          jobId,
          totalBytesSent: body.length,
          totalBytesExpectedToSend: body.length,
        }),
    );
    const result = {
      jobId,
      statusCode: response.statusCode,
      headers: response.headers,
      body: await text(response),
    };
    if (result.statusCode >= 400) {
      throw Object.assign(new Error(response.statusMessage), { result });
    }
    return result;
  });
}

function downloadFile({ fromUrl, toFile, headers }) {
  return startJob(async (jobId, signal) => {
    const response = await sendRequest(fromUrl, { headers, signal });
    const { statusCode } = response;
    // Both platforms resolve an error status and write no file.
    if (statusCode < 200 || statusCode >= 300) {
      response.resume();
      return { jobId, statusCode, bytesWritten: 0 };
    }
    const output = fs.createWriteStream(normalizePath(toFile));
    await pipeline(response, output);
    return { jobId, statusCode, bytesWritten: output.bytesWritten };
  });
}

async function read(path, length, position, encoding = 'utf8') {
  const file = await fs.promises.open(normalizePath(path));
  try {
    const { buffer, bytesRead } = await file.read(
      Buffer.alloc(length),
      0,
      length,
      position,
    );
    return buffer.toString(encoding, 0, bytesRead);
  } finally {
    await file.close();
  }
}

async function readDir(directory) {
  const names = await fs.promises.readdir(directory);
  return Promise.all(
    names.map(async name => {
      const path = join(directory, name);
      return Object.assign(await fs.promises.stat(path), { name, path });
    }),
  );
}

module.exports = {
  CachesDirectoryPath: createDirectory('Caches'),
  DocumentDirectoryPath: createDirectory('Documents'),
  downloadFile: jest.fn(downloadFile),
  exists: async path => fs.existsSync(normalizePath(path)),
  mkdir: path => fs.promises.mkdir(normalizePath(path), { recursive: true }),
  moveFile: jest.fn((source, target) =>
    fs.promises.rename(normalizePath(source), normalizePath(target)),
  ),
  read: jest.fn(read),
  readDir,
  readFile: (path, encoding = 'utf8') =>
    fs.promises.readFile(normalizePath(path), encoding),
  stat: path => fs.promises.stat(normalizePath(path)),
  stopUpload: jest.fn(stopJob),
  unlink: path => fs.promises.rm(normalizePath(path), { recursive: true }),
  uploadFiles: jest.fn(uploadFiles),
  writeFile: jest.fn((path, content, encoding = 'utf8') =>
    fs.promises.writeFile(normalizePath(path), content, encoding),
  ),
};
