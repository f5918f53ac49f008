import common from './common.json';
import daily from './daily.json';
import languages from './languages.json';
import map from './map.json';
import onboarding from './onboarding.json';
import place from './place.json';
import radar from './radar.json';
import regions from './regions.json';
import route from './route.json';
import saved from './saved.json';
import search from './search.json';
import settings from './settings.json';
import translation from './translation.json';

export const it = {
  common,
  daily,
  languages,
  map,
  onboarding,
  place,
  radar,
  regions,
  route,
  saved,
  search,
  settings,
  translation,
};
