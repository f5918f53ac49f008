import {scene} from '../support/scenes';

scene('onboarding', async ({app, page, capture}) => {
  await app.launch({isOnboarded: false});
  await capture('onboarding-purpose');
  await page.getByRole('button', {name: /^Article language/}).click();
  await capture('onboarding-language');
  await page.getByRole('button', {name: 'Close'}).click();
  await page.getByRole('button', {name: 'Continue'}).click();
  await capture('onboarding-location');
  await page.getByRole('button', {name: 'Allow location'}).click();
  await capture('onboarding-notifications');
});
