import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {basename, dirname, join} from 'node:path';

import {Platform} from 'react-native';

import {EVENT_EMITTER_METHODS} from './events';

const isIos = Platform.OS === 'ios';
// The space shows whether a path is escaped where a URL is expected.
const containerPath = fs.mkdtempSync(join(tmpdir(), 'wayside container-'));
const transfers = new Map<string, AbortController>();

export const DIRECTORIES = {
  DocumentDir: `${containerPath}/documents`,
  CacheDir: `${containerPath}/caches`,
};

function statPath(path) {
  const stats = fs.statSync(path);
  return {
    filename: basename(path),
    type: stats.isDirectory() ? 'directory' : 'file',
    size: String(stats.size),
    lastModified: String(Math.floor(stats.mtimeMs)),
  };
}

function writeWithParents(path, data) {
  fs.mkdirSync(dirname(path), {recursive: true});
  fs.writeFileSync(path, data);
}

/** Converts `operation` to the library's error-first callback style. */
function withCallback(operation) {
  return async (...args) => {
    const callback = args.pop();
    try {
      callback(null, await operation(...args));
    } catch (error) {
      callback(error.message);
    }
  };
}

/** iOS rejects an existing target; Android replaces it. */
function transferWith(operation) {
  return withCallback((source, target) => {
    if (isIos && fs.existsSync(target)) {
      throw new Error(`${target} already exists`);
    }
    operation(source, target);
  });
}

function decodeUtf8(bytes) {
  try {
    return new TextDecoder('utf-8', {fatal: isIos}).decode(bytes);
  } catch {
    return undefined;
  }
}

/** react-native-blob-util's native module, over a temporary directory. */
export const blobUtilModule = {
  ...EVENT_EMITTER_METHODS,
  getConstants: () => DIRECTORIES,
  exists(path, callback) {
    const stats = fs.statSync(path, {throwIfNoEntry: false});
    callback(stats !== undefined, stats?.isDirectory());
  },
  async mkdir(path) {
    if (fs.existsSync(path)) {
      throw new Error(`${path} already exists`);
    }
    fs.mkdirSync(path, {recursive: true});
  },
  readFile: jest.fn(async (path, encoding) => {
    const bytes = fs.readFileSync(path);
    return encoding === 'ascii' ? [...new Int8Array(bytes)] : decodeUtf8(bytes);
  }),
  writeFile: jest.fn(async (path, _encoding, text) =>
    writeWithParents(path, text),
  ),
  async slice(source, target, start, end) {
    fs.writeFileSync(target, fs.readFileSync(source).subarray(start, end));
  },
  stat: withCallback(statPath),
  lstat: jest.fn(
    withCallback(path =>
      fs.readdirSync(path).map(name => statPath(join(path, name))),
    ),
  ),
  unlink: withCallback(path =>
    fs.rmSync(path, {recursive: true, force: isIos}),
  ),
  mv: transferWith(fs.renameSync),
  cp: transferWith(fs.copyFileSync),
  excludeFromBackupKey: jest.fn(async _url => {}),
  fetchBlob: jest.fn(
    async ({path}, taskId, method, url, headers, _body, callback) => {
      const controller = new AbortController();
      transfers.set(taskId, controller);
      try {
        const {signal} = controller;
        const response = await fetch(url, {method, headers, signal});
        writeWithParents(path, Buffer.from(await response.arrayBuffer()));
        const responseHeaders = [...response.headers].map(([name, value]) => [
          name.replace(/\b\w/g, letter => letter.toUpperCase()),
          value,
        ]);
        callback(null, 'path', path, {
          status: response.status,
          headers: Object.fromEntries(responseHeaders),
        });
      } catch (error) {
        callback(error.message);
      }
    },
  ),
  // The library warns at import if this method is absent.
  fetchBlobForm() {},
  cancelRequest: jest.fn(taskId => transfers.get(taskId)?.abort()),
};

beforeEach(() => {
  for (const path of Object.values(DIRECTORIES)) {
    fs.rmSync(path, {recursive: true, force: true});
    fs.mkdirSync(path);
  }
});

afterAll(() => fs.rmSync(containerPath, {recursive: true}));
