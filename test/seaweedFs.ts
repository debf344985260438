import { spawn, type ChildProcess } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  CreateBucketCommand,
  HeadBucketCommand,
  PutObjectCommand,
} from '@aws-sdk/client-s3';
import {
  createS3Client,
  type S3Options,
} from '../server/src/adapters/s3MediaStorage';
import { findFreePort, isRunning, killProcess } from './childProcesses';
import { waitUntil } from './waitUntil';

export interface SeaweedFs {
  /** The server's environment variables for this store. */
  settings: Record<string, string>;
  /** Starts the store on its previous ports and data, and waits until it accepts writes. */
  start: () => Promise<void>;
  kill: () => Promise<void>;
  /** Kills the store and deletes its data. */
  dispose: () => Promise<void>;
}

/** Starts `weed` from PATH as an S3 store on loopback, with one bucket in a temporary directory. */
export async function startSeaweedFs(): Promise<SeaweedFs> {
  const directory = await mkdtemp(path.join(tmpdir(), 'inkfield-seaweedfs-'));
  const s3Port = await findFreePort();
  const options: S3Options = {
    endpoint: `http://127.0.0.1:${s3Port}`,
    region: 'us-east-1',
    bucket: 'media',
    accessKeyId: randomUUID(),
    secretAccessKey: randomUUID(),
    forcePathStyle: true,
  };
  const credentials = [
    { accessKey: options.accessKeyId, secretKey: options.secretAccessKey },
  ];
  await writeFile(
    path.join(directory, 's3.json'),
    JSON.stringify({
      identities: [{ name: 'inkfield', credentials, actions: ['Admin'] }],
    }),
  );
  const flags = [
    '-dir=.',
    '-ip=127.0.0.1',
    '-ip.bind=127.0.0.1',
    '-master.telemetry=false',
    '-master.peers=none',
    '-master.electionTimeout=1s',
    '-volume.max=32',
    '-filer.localSocket=filer.sock',
    '-s3',
    '-s3.config=s3.json',
    '-s3.localSocket=s3.sock',
    '-s3.port.iceberg=0',
  ];
  const socketPaths: string[] = [];
  for (const service of ['master', 'volume', 'filer', 's3']) {
    const port = service === 's3' ? s3Port : await findFreePort();
    const grpcPort = await findFreePort();
    flags.push(`-${service}.port=${port}`, `-${service}.port.grpc=${grpcPort}`);
    // No flag moves these sockets, and a killed process leaves them behind.
    socketPaths.push(`/tmp/seaweedfs-${service}-grpc-${grpcPort}.sock`);
  }

  const client = createS3Client(options);
  async function writeProbe(): Promise<void> {
    const Bucket = options.bucket;
    await client
      .send(new HeadBucketCommand({ Bucket }))
      .catch(() => client.send(new CreateBucketCommand({ Bucket })));
    await client.send(
      new PutObjectCommand({ Bucket, Key: 'probe', Body: 'probe' }),
    );
  }

  let child: ChildProcess | undefined;
  async function start(): Promise<void> {
    const startedChild = spawn('weed', ['-logtostderr', 'server', ...flags], {
      cwd: directory,
      env: { ...process.env, TMPDIR: directory },
      stdio: 'ignore',
    });
    child = startedChild;
    await once(startedChild, 'spawn');
    await waitUntil('SeaweedFS accepts writes', () => {
      if (!isRunning(startedChild)) {
        throw new Error(`weed exited with exitCode=${startedChild.exitCode}`);
      }
      return writeProbe().then(
        () => true,
        () => false,
      );
    });
  }
  async function dispose(): Promise<void> {
    await killProcess(child);
    for (const entryPath of [directory, ...socketPaths]) {
      await rm(entryPath, { recursive: true, force: true });
    }
  }

  await start().catch(async (error: unknown) => {
    await dispose();
    throw error;
  });
  return {
    settings: {
      S3_ENDPOINT: options.endpoint,
      S3_BUCKET: options.bucket,
      S3_ACCESS_KEY_ID: options.accessKeyId,
      S3_SECRET_ACCESS_KEY: options.secretAccessKey,
    },
    start,
    kill: () => killProcess(child),
    dispose,
  };
}
