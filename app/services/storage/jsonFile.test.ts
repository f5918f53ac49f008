import * as z from 'zod';

import {createFakeServices} from '../../../dev/fakes/createFakeServices';
import {createJsonFile, type JsonFileOptions} from './jsonFile';

const PATH = 'user/list.json';

function createStorage() {
  const {services, disk} = createFakeServices();
  const openFile = (options: Partial<JsonFileOptions<string[]>> = {}) =>
    createJsonFile({
      files: services.files,
      path: PATH,
      schema: z.array(z.string()),
      ...options,
    });
  return {disk, openFile};
}

async function createStorageWithTwoWrites() {
  const storage = createStorage();
  const file = storage.openFile();
  await file.write(['old']);
  await file.write(['new']);
  return storage;
}

test('a file that was never written is missing', async () => {
  expect(await createStorage().openFile().read()).toEqual({status: 'missing'});
});

test('concurrent writes apply in call order', async () => {
  const {openFile} = createStorage();
  const file = openFile();

  await Promise.all(['a', 'b', 'c'].map(text => file.write([text])));

  expect(await openFile().read()).toEqual({status: 'ok', value: ['c']});
});

test('an invalid file is quarantined, and the previous copy is recovered', async () => {
  const {disk, openFile} = await createStorageWithTwoWrites();
  disk.writeText(PATH, '{"version":1,"data":[1]}');

  expect(await openFile().read()).toEqual({
    status: 'recovered',
    value: ['old'],
  });
  expect(disk.readText(`${PATH}.corrupt-1`)).toBe('{"version":1,"data":[1]}');
});

test('a recovery is reported until the next write', async () => {
  const {disk, openFile} = await createStorageWithTwoWrites();
  disk.writeText(PATH, '{');
  await openFile().read();

  expect((await openFile().read()).status).toBe('recovered');
  await openFile().write(['newer']);
  expect((await openFile().read()).status).toBe('ok');
});

test('a file without a valid copy is unreadable, and later writes keep its bytes', async () => {
  const {disk, openFile} = createStorage();
  disk.writeText(PATH, '{"first');
  expect(await openFile().read()).toEqual({status: 'unreadable'});
  disk.writeText(PATH, '{"second');

  await openFile().write([]);

  expect(disk.readText(`${PATH}.corrupt-1`)).toBe('{"first');
  expect(disk.readText(`${PATH}.corrupt-2`)).toBe('{"second');
});

test('an I/O error rejects the read and quarantines nothing', async () => {
  const {disk, openFile} = await createStorageWithTwoWrites();
  const file = openFile();
  disk.injectFault = () => 'fail';
  await expect(file.read()).rejects.toThrow('EIO');
  disk.injectFault = null;

  expect(await file.read()).toEqual({status: 'ok', value: ['new']});
});

test('a write is refused while the existing file cannot be read', async () => {
  const {disk, openFile} = await createStorageWithTwoWrites();
  disk.injectFault = ({name}) =>
    name === 'files.readText' ? 'fail' : undefined;

  await expect(openFile().write([])).rejects.toThrow('EIO');
  expect(disk.readText(PATH)).toContain('new');
});

test('a file of a newer format is neither read nor replaced', async () => {
  const {disk, openFile} = createStorage();
  disk.writeText(PATH, '{"version":2,"data":{}}');
  const file = openFile();

  expect(await file.read()).toEqual({status: 'newerFormat'});
  await expect(file.write([])).rejects.toThrow('newer format');
  expect(disk.listFilePaths()).toEqual([PATH]);
});

test('migrations run in order from the stored version', async () => {
  const {disk, openFile} = createStorage();
  disk.writeText(PATH, '{"version":2,"data":["stored"]}');
  const migrations = ['1 to 2', '2 to 3', '3 to 4'].map(
    step => (data: unknown) => [...(data as string[]), step],
  );

  expect(await openFile({migrations}).read()).toEqual({
    status: 'ok',
    value: ['stored', '2 to 3', '3 to 4'],
  });
});

test('a full disk rejects the write and keeps the old value', async () => {
  const {disk, openFile} = await createStorageWithTwoWrites();
  const file = openFile();
  disk.setFreeBytes(5);

  await expect(file.write(['newer'])).rejects.toThrow('ENOSPC');
  expect(await file.read()).toEqual({status: 'ok', value: ['new']});
  expect(disk.listFilePaths()).toEqual([PATH, `${PATH}.previous`]);
});

test('a write that lacks only its last rename is completed by the next read', async () => {
  const {disk, openFile} = await createStorageWithTwoWrites();
  disk.injectFault = ({name, target}) =>
    name === 'files.move' && target === PATH ? 'fail' : undefined;
  await expect(openFile().write(['newer'])).rejects.toThrow('EIO');
  disk.injectFault = null;

  expect(await openFile().read()).toEqual({status: 'ok', value: ['newer']});
});

test('keepsPreviousCopy: false leaves one file', async () => {
  const {disk, openFile} = createStorage();
  const file = openFile({keepsPreviousCopy: false});

  await file.write(['old']);
  await file.write(['new']);

  expect(disk.listFilePaths()).toEqual([PATH]);
});

test('remove deletes the file and its previous copy', async () => {
  const {disk, openFile} = await createStorageWithTwoWrites();

  await openFile().remove();

  expect(disk.listFilePaths()).toEqual([]);
});
