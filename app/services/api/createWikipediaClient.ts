import {getIsoTimestamp} from '../timing';
import {createApiQuery, type ApiServices} from './wikipedia/createApiQuery';
import {
  fetchEntries,
  fetchPlaces,
  fetchRevisions,
} from './wikipedia/fetchArticles';
import {fetchPhotoDetails} from './wikipedia/fetchPhotoDetails';
import {searchArea} from './wikipedia/searchArea';
import {fetchRandomEntries, searchEntries} from './wikipedia/searchEntries';
import type {WikipediaClient} from './wikipedia/types';

export type {WikipediaClient};

export function createWikipediaClient(services: ApiServices): WikipediaClient {
  const query = createApiQuery(services);
  return {
    searchArea: (...parameters) => searchArea(query, ...parameters),
    fetchEntries: (...parameters) => fetchEntries(query, ...parameters),
    fetchPlaces: (articles, options) =>
      fetchPlaces(query, articles, getIsoTimestamp(services.clock), options),
    fetchRevisions: (...parameters) => fetchRevisions(query, ...parameters),
    fetchPhotoDetails: (...parameters) =>
      fetchPhotoDetails(query, ...parameters),
    searchEntries: (...parameters) => searchEntries(query, ...parameters),
    fetchRandomEntries: options => fetchRandomEntries(query, options),
  };
}
