import {screen} from '@testing-library/react-native';

import {createDataset} from '../../dev/server/startFakeServer';
import {createRuntime} from '../../app/services/createRuntime';
import {renderApp, type RenderAppOptions, type RenderedApp} from '../renderApp';
import {openMainTab, pressControl} from '../userData/pressControl';

const TOWN_CENTER = {lat: 45, lon: 9};
export const TOWN_REGION = {
  name: 'Town',
  bbox: [8.98, 44.98, 9.02, 45.02],
} as const;

const PLACES = [
  {title: 'Oldtown', ...TOWN_CENTER, type: 'city'},
  {title: 'Stone Bridge', lat: 45.002, lon: 9.002, photo: true},
  {title: 'Clock Tower', lat: 44.998, lon: 9.001, photo: true},
  {title: 'Farport', lat: 50, lon: 20, type: 'city'},
  {title: 'Lone Lighthouse', lat: 55, lon: 5},
] as const;

/** Opens the Regions tab on a phone in a town of three places. */
export async function openRegionsTab(
  options: RenderAppOptions = {},
): Promise<RenderedApp> {
  const app = await renderApp({
    dataset: createDataset({places: [...PLACES]}),
    ...options,
    device: {position: TOWN_CENTER, localeTags: ['en-GB'], ...options.device},
  });
  await openMainTab('Regions');
  await screen.findByRole('heading', {name: 'Regions'});
  return app;
}

/** Returns a `prepare` step that leaves a queued download of the town under each name. */
export function queueDownloads(
  ...names: string[]
): NonNullable<RenderAppOptions['prepare']> {
  return async ({fake}) => {
    const {regions} = createRuntime(fake.services);
    for (const name of names) {
      await regions.download({
        ...TOWN_REGION,
        name,
        lang: 'en',
        allowsCellular: false,
      });
    }
  };
}

export async function chooseTownAction(action: string | RegExp): Promise<void> {
  await pressControl('button', 'Actions for Town');
  await pressControl('button', action);
}
