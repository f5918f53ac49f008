import {expect, test} from '../support/fixtures';
import {openPlace} from '../support/openPlace';
import {getButton, readStops, setAvailableTime} from '../support/route';

const TITLES = [
  'Painted Ladies',
  'Conservatory of Flowers',
  'Castro Theatre',
  'Amoeba Music',
  'Buena Vista Park',
];

for (const isAirplaneMode of [false, true]) {
  test(`acceptance check 8: optimise a route ${isAirplaneMode ? 'in airplane mode' : 'online'}`, async ({
    app,
    page,
    server,
  }) => {
    await app.launch({
      timeMs: new Date(2027, 0, 10, 10).getTime(),
      regions: isAirplaneMode
        ? [{name: 'Haight', bbox: server.dataset.boundingBox}]
        : [],
      device: {isAirplaneMode},
    });
    for (const title of TITLES) {
      const sheet = await openPlace(page, title);
      await sheet.getByRole('button', {name: 'Add to route'}).click();
      await sheet.getByRole('button', {name: 'Close'}).click();
    }
    await getButton(page, /^Your route, 5 stops/).click();

    await setAvailableTime(page, '2 h');
    await getButton(page, 'Optimize').click();

    await expect(page.getByText(/^New order: .* less walking/)).toBeVisible();
    const stops = await readStops(page);
    const times = stops.map(stop => stop.time);
    expect(stops.map(stop => stop.title)).toEqual([
      'Amoeba Music',
      'Conservatory of Flowers',
      'Buena Vista Park',
      'Castro Theatre',
      'Painted Ladies',
    ]);
    expect(times).toEqual([...new Set(times)].sort());
    await expect(page.getByText(/ over your time$/)).toBeVisible();
    expect(await app.map.countRenderedFeatures('route')).toBeGreaterThan(0);
  });
}
