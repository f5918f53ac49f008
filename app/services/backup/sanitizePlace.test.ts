import {createPlace} from '../../../test/fixtures/createPlace';
import {getPhotoKey} from '../photos/getPhotoKey';
import {sanitizePlace} from './sanitizePlace';

const API_URL = 'https://{lang}.mirror.example/w/api.php';

test.each([
  'https://upload.wikimedia.org/wikipedia/commons/a/ab/Bridge.jpg',
  'https://thumb.wikimedia.org/wikipedia/commons/thumb/330px-Bridge.jpg',
  'https://en.mirror.example/media/Bridge.jpg',
])('keeps the photo URL %s and derives its key', url => {
  const place = createPlace({thumbUrl: url, imageUrl: url, photoKey: 'other'});

  expect(sanitizePlace(place, API_URL)).toMatchObject({
    thumbUrl: url,
    imageUrl: url,
    photoKey: getPhotoKey(url),
  });
});

test.each([
  'https://photos.example/Bridge.jpg',
  'http://upload.wikimedia.org/Bridge.jpg',
  'https://upload.wikimedia.org.example/Bridge.jpg',
  'https://upload.wikimedia.org@photos.example/Bridge.jpg',
  'https://en.mirror.example.test/Bridge.jpg',
  'https://photos.example/?https://upload.wikimedia.org/',
  'file:///photos/Bridge.jpg',
  '',
])('drops the photo URL "%s"', url => {
  const place = createPlace({thumbUrl: url, imageUrl: url, photoKey: 'other'});

  expect(sanitizePlace(place, API_URL)).toMatchObject({
    thumbUrl: null,
    imageUrl: null,
    photoKey: null,
  });
});

test('drops the local path', () => {
  const place = createPlace({thumbLocalPath: '../../settings'});

  expect(sanitizePlace(place, API_URL).thumbLocalPath).toBeNull();
});

test('keeps a credit but drops its link to another host', () => {
  const photoCredit = {
    author: 'Example Author',
    licenseName: 'CC BY 4.0',
    licenseUrl: 'https://creativecommons.org/licenses/by/4.0',
    filePageUrl: 'https://photos.example/File:Bridge.jpg',
  };

  expect(
    sanitizePlace(createPlace({photoCredit}), API_URL).photoCredit,
  ).toEqual({...photoCredit, filePageUrl: null});
});
