import {getDistanceM} from '../../app/domain/geo/sphere';
import {dragElement} from '../support/gestures';
import {openPlace} from '../support/openPlace';
import {expect, scene} from '../support/scenes';

/** Returns the title of the English place near the start that has the highest `getScore`. */
function findTitle({dataset}, getScore) {
  return dataset.places
    .filter(({lang}) => lang === 'en')
    .filter(place => getDistanceM(dataset.startPosition, place) < 2000)
    .sort((first, second) => getScore(second) - getScore(first))[0].title;
}

function getNotablePhotoScore(place) {
  return place.photoFile && place.extract ? place.langlinkscount : 0;
}

scene('place with a photo', async ({app, page, server, capture}) => {
  await app.launch();
  const sheet = await openPlace(page, findTitle(server, getNotablePhotoScore));
  await expect(sheet.getByRole('button', {name: 'Read aloud'})).toBeVisible();
  await sheet.getByRole('checkbox', {name: 'Favourite'}).click();
  await capture('place');
  await sheet.getByRole('button', {name: /full screen/}).click();
  await capture('place-photo');
});

scene(
  'place without a photo or summary',
  async ({app, page, server, capture}) => {
    await app.launch();
    await openPlace(
      page,
      findTitle(server, ({photoFile, extract}) =>
        Number(!photoFile && !extract),
      ),
    );
    await capture('place-bare');
  },
);

scene('place with a long title', async ({app, page, server, capture}) => {
  await app.launch({settings: {lang: 'de'}});
  await openPlace(
    page,
    findTitle(server, ({title}) => title.length),
  );
  await capture('place-long-title');
});

scene('place whose summary fails', async ({app, page, server, capture}) => {
  await app.launch();
  server.setInterceptor(({params}) =>
    params.prop?.includes('extracts')
      ? {type: 'status', status: 403}
      : undefined,
  );
  const sheet = await openPlace(page, findTitle(server, getNotablePhotoScore));
  await expect(sheet.getByRole('button', {name: 'Retry'})).toBeVisible();
  await capture('place-failed');
});

scene('place with a long summary', async ({app, page, server, capture}) => {
  await app.launch();
  const sheet = await openPlace(
    page,
    findTitle(server, ({extract}) => extract?.length ?? 0),
  );
  await expect(sheet.getByRole('button', {name: 'Read aloud'})).toBeVisible();
  await capture('place-expanded', () =>
    dragElement(sheet.getByRole('heading'), {x: 0, y: -200}),
  );
});

scene('place without a reply', async ({app, page, server, capture}) => {
  await app.launch();
  server.setInterceptor(({params}) =>
    params.prop?.includes('extracts') ? {type: 'noResponse'} : undefined,
  );
  await openPlace(page, findTitle(server, getNotablePhotoScore));
  await capture('place-loading');
  await app.setDevice({isAirplaneMode: true});
  await app.skipTime(60_000);
  await expect(page.getByText(/isn't downloaded/)).toBeVisible();
  await capture('place-offline');
});

scene(
  'place whose article was deleted',
  async ({app, page, server, capture}) => {
    const title = findTitle(server, getNotablePhotoScore);
    const {pageId} = server.dataset.places.find(
      place => place.lang === 'en' && place.title === title,
    )!;
    await app.launch();
    server.setInterceptor(({params}) => {
      if (params.prop?.includes('extracts')) {
        server.setInterceptor(undefined);
        server.deleteArticle('en', pageId);
      }
      return undefined;
    });
    await openPlace(page, title);
    await expect(page.getByText(/no longer on Wikipedia/)).toBeVisible();
    await capture('place-deleted');
  },
);

scene(
  'place in a right-to-left language',
  async ({app, page, server, capture}) => {
    const title = 'الجسر القديم';
    server.addArticle({
      lang: 'ar',
      title,
      description: 'جسر حجري للمشاة',
      extract:
        'الجسر القديم جسر حجري للمشاة، بني سنة 1890 ويربط بين ضفتي النهر في وسط المدينة.',
      photo: true,
      ...server.dataset.startPosition,
    });
    await app.launch({settings: {lang: 'ar'}});
    const sheet = await openPlace(page, title);
    await expect(sheet.getByText(/1890/)).toBeVisible();
    await capture('place-right-to-left');
  },
);
