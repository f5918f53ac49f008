import {getPhotoKey} from './getPhotoKey';

const PATH = '/commons/thumb/a/ab/Bridge.jpg/330px-Bridge.jpg';

test('ignores the host and tracking parameters', () => {
  expect(getPhotoKey(`https://thumb.example${PATH}?utm_source=api`)).toBe(
    getPhotoKey(`https://upload.example${PATH}`),
  );
});

test('distinguishes other parameters', () => {
  expect(getPhotoKey('https://a.example/thumb.php?f=A.jpg')).not.toBe(
    getPhotoKey('https://a.example/thumb.php?f=B.jpg'),
  );
});

test('is a safe file name for any URL', () => {
  expect(getPhotoKey('https://a.example/../東京 🗼/%2F')).toMatch(
    /^[a-z0-9]{14}$/,
  );
});

test('has no collision among 100,000 similar URLs', () => {
  const keys = Array.from({length: 100_000}, (_, index) =>
    getPhotoKey(`https://a.example/${index}.jpg`),
  );
  expect(new Set(keys).size).toBe(100_000);
});
