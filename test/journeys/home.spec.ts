import { expect, test } from '../support/fixtures';
import { button } from './steps/search';

test('one tap on a destination leads to its flights, hotels, buses and excursions', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, 'Search a city or landmark').click();
  await page.getByRole('searchbox').fill('bombay');
  await button(page, /^Mumbai, Maharashtra/).click();

  for (const [way, field] of [
    [/^Flights to Mumbai/, 'To: Mumbai'],
    [/^Hotels in Mumbai/, 'Where: Mumbai'],
    [/^Buses to Mumbai/, 'To: Mumbai'],
  ]) {
    await button(page, way).click();
    await expect(button(page, field)).toBeVisible();
    await button(page, 'Back').click();
  }
  await button(page, /^Excursions in Mumbai/).click();
  await expect(page).toHaveURL(/excursions\?destinationId=mumbai$/);

  await page.goto('/');
  await button(page, 'Mumbai').click();
  await expect(page.getByRole('heading', { name: 'Mumbai', exact: true })).toBeVisible();
});

test('a guest taps an early-bird deal, signs in, and finds its code applied at Review', async ({
  page,
  signInOnScreen,
}) => {
  await page.goto('/');
  await page.getByTestId('deal').filter({ hasText: 'DUBAI12' }).click();
  await expect(button(page, 'From: Mumbai')).toBeVisible();
  await button(page, 'Search flights').click();
  await page.getByTestId('flight').first().click();
  await signInOnScreen();
  await expect(page.getByTestId('price-breakdown')).toContainText('DUBAI12');
});
