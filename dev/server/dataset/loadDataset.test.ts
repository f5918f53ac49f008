import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {loadDataset} from './loadDataset';
import {generatePhoto} from './photos';

const PLACE = {pageId: 1, lang: 'en', title: 'Gate', lat: 48, lon: 11};

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'wayside-dataset-'));
});

afterEach(() => rmSync(directory, {recursive: true}));

function writeDatasetFile(path, content) {
  mkdirSync(dirname(join(directory, path)), {recursive: true});
  writeFileSync(
    join(directory, path),
    Buffer.isBuffer(content) ? content : JSON.stringify(content),
  );
}

test('reads the places of every language', () => {
  writeDatasetFile('places.en.json', [PLACE]);
  writeDatasetFile('places.es.json', [{...PLACE, lang: 'es'}]);
  expect(loadDataset(directory).places.map(place => place.lang)).toEqual([
    'en',
    'es',
  ]);
});

test('drops a remote thumbnail URL', () => {
  writeDatasetFile('places.en.json', [
    {...PLACE, thumbnailUrl: 'https://example.org/a.jpg'},
  ]);
  expect(loadDataset(directory).places).toEqual([PLACE]);
});

test('reads a photo with its credit', async () => {
  const photoFile = 'photos/gate.jpg';
  writeDatasetFile('places.en.json', [{...PLACE, photoFile}]);
  writeDatasetFile('photo-credits.json', [
    {photoFile, author: null, license: 'CC0'},
  ]);
  writeDatasetFile(photoFile, await generatePhoto('gate').renderJpeg(80));
  const photo = loadDataset(directory).photos.get(photoFile);
  expect(photo?.credit.license).toBe('CC0');
  expect(await photo?.getSize()).toEqual({width: 80, height: 50});
});

test('reads only the tiles that exist', () => {
  writeDatasetFile('places.en.json', [PLACE]);
  writeDatasetFile('tiles/6/1/2.pbf', Buffer.from('tile'));
  const {readTile} = loadDataset(directory);
  expect(readTile?.({z: 6, x: 1, y: 2})?.toString()).toBe('tile');
  expect(readTile?.({z: 6, x: 2, y: 1})).toBeUndefined();
});

test('names a directory that has no places file', () => {
  expect(() => loadDataset(directory)).toThrow(
    `${directory} contains no places.<lang>.json file`,
  );
});

test('names the file and the field of an invalid place', () => {
  writeDatasetFile('places.en.json', [{...PLACE, lat: 91}]);
  expect(() => loadDataset(directory)).toThrow(/places\.en\.json.*\[0\]\.lat/s);
});
