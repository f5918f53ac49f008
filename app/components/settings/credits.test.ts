import {readFileSync} from 'node:fs';

import {dependencies} from '../../../package.json';
import {LIBRARIES} from './credits';

function readLicense(packageName) {
  const path = `${__dirname}/../../../node_modules/${packageName}/package.json`;
  return JSON.parse(readFileSync(path, 'utf8')).license;
}

test('LIBRARIES lists every dependency with its licence', () => {
  expect(LIBRARIES.map(([name, license]) => [name, license])).toEqual(
    Object.keys(dependencies).map(name => [name, readLicense(name)]),
  );
});
