import childProcess from 'node:child_process';
import { createWorkerPool } from '../../server/src/workers/workerPool';
import { createPng, getFixturePath } from '../../test/mediaUpload';

let fork;
let workerPool;
let logo;

beforeEach(async () => {
  fork = jest.spyOn(childProcess, 'fork');
  workerPool = createWorkerPool(2);
  logo = await createPng();
});
afterEach(async () => {
  await workerPool.stop();
  jest.restoreAllMocks();
});

const listWorkers = () => fork.mock.results.map(({ value }) => value);
const runLogoTask = () => workerPool.runTask('processLogo', logo);
// The refusal writes no file.
const runVideoTask = () =>
  workerPool.runTask('processVideo', getFixturePath('121-seconds.mp4'));

test('queued tasks run after every worker is killed', async () => {
  const results = Promise.allSettled([
    runLogoTask(),
    runLogoTask(),
    runLogoTask(),
    runVideoTask(),
    runVideoTask(),
  ]);
  await new Promise(setImmediate);
  listWorkers().forEach(({ pid }) => process.kill(pid, 'SIGKILL'));

  expect((await results).map(result => result.status)).toEqual([
    ...Array(2).fill('rejected'),
    ...Array(3).fill('fulfilled'),
  ]);
});

test('an image does not wait behind videos', async () => {
  const videos = Promise.all([runVideoTask(), runVideoTask(), runVideoTask()]);
  await new Promise(setImmediate);
  const videoWorkers = listWorkers();
  videoWorkers.forEach(({ pid }) => process.kill(pid, 'SIGSTOP'));
  try {
    expect(videoWorkers).toHaveLength(1);
    expect(await runLogoTask()).toHaveProperty('output');
  } finally {
    videoWorkers.forEach(({ pid }) => process.kill(pid, 'SIGCONT'));
  }
  expect(await videos).toMatchObject(
    Array(3).fill({ refusalMessage: expect.stringContaining('121 seconds') }),
  );
});
