import {parseConfig, WIKIMEDIA_RATE_LIMITS} from './parseConfig';

const REQUIRED_VARIABLES = {
  MAP_STYLE_URL: 'https://maps.example/style.json?key=1',
  WIKIMEDIA_CONTACT: 'team@wayside.example',
};

function parseWith(variables) {
  return parseConfig({...REQUIRED_VARIABLES, ...variables}, '1.2.0');
}

it('needs only the map style and the contact', () => {
  expect(parseWith({})).toEqual({
    appVersion: '1.2.0',
    mapStyleUrl: 'https://maps.example/style.json?key=1',
    wikipediaApiUrl: 'https://{lang}.wikipedia.org/w/api.php',
    analyticsUrl: null,
    userAgent: 'Wayside/1.2.0 (team@wayside.example)',
    rateLimits: WIKIMEDIA_RATE_LIMITS,
  });
});

it('reads the optional variables', () => {
  expect(
    parseWith({
      ANALYTICS_URL: 'https://events.example/v1',
      WIKIPEDIA_API_URL: 'http://127.0.0.1:8080/{lang}/api.php',
    }),
  ).toMatchObject({
    analyticsUrl: 'https://events.example/v1',
    wikipediaApiUrl: 'http://127.0.0.1:8080/{lang}/api.php',
  });
});

it('accepts a URL as the contact', () => {
  expect(
    parseWith({WIKIMEDIA_CONTACT: 'https://wayside.example/about'}).userAgent,
  ).toBe('Wayside/1.2.0 (https://wayside.example/about)');
});

it('treats a blank value as unset', () => {
  expect(parseWith({ANALYTICS_URL: ' ', WIKIPEDIA_API_URL: ''})).toEqual(
    parseWith({}),
  );
});

it('names every missing variable in one error', () => {
  expect(() => parseConfig({}, '1.2.0')).toThrow(
    'MAP_STYLE_URL is required; WIKIMEDIA_CONTACT is required',
  );
});

it.each([
  ['MAP_STYLE_URL', 'file:///style.json'],
  ['MAP_STYLE_URL', 'https://'],
  ['WIKIMEDIA_CONTACT', 'the team'],
  ['WIKIMEDIA_CONTACT', 'https://wayside.example/é'],
  ['WIKIMEDIA_CONTACT', 'https://wayside.example/(about)'],
  ['ANALYTICS_URL', 'http://events.example/v1'],
  ['WIKIPEDIA_API_URL', 'https://en.wikipedia.org/w/api.php'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseWith({[name]: value})).toThrow(`${name} must`);
});

it("stays within Wikimedia's published request rates", () => {
  const {api, media} = WIKIMEDIA_RATE_LIMITS;

  expect(60_000 / api.minIntervalMs).toBeLessThanOrEqual(200);
  expect(10_000 / media.minIntervalMs).toBeLessThanOrEqual(100);
});
