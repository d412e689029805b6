import { expect, test } from '../support/fixtures';

test('acceptance 9: a guest enquires from a package, signs in, and is in the agent queue as new', async ({
  page,
  backend,
  signInOnScreen,
}) => {
  await page.goto('/holidays');
  await page.getByRole('tab', { name: 'Packages' }).click();
  await page.getByRole('searchbox').fill('kerela');
  await expect(page.getByTestId('package')).toHaveCount(1);
  await page.getByTestId('package').click();
  await expect(page.getByText('Day by day')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book', exact: true })).toHaveCount(0);
  await page.getByRole('button', { name: 'Enquire' }).click();

  await page.getByRole('button', { name: /^Start date/ }).click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByTestId(/^day-.*-15$/).click();
  await page.getByRole('button', { name: 'More: Travelers' }).click();
  await page.getByRole('textbox', { name: 'Budget' }).fill('1.5 lakh');
  await expect(page.getByText('₹1,50,000 for the whole party')).toBeVisible();
  await page.getByRole('textbox', { name: 'Phone to call' }).fill('098765-43210');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Vegetarian meals, please.');
  await page.getByRole('button', { name: 'Send enquiry' }).click();
  const { uid } = await signInOnScreen();

  await expect(page.getByRole('heading', { name: 'An expert will call you' })).toBeVisible();
  const agent = await backend.agent();
  const queue = await backend.call(agent.uid, 'staff', 'enquiries', { status: 'new' });
  expect(queue.filter(({ userId }) => userId === uid)).toMatchObject([
    {
      status: 'new',
      packageId: 'kerala-hills-and-backwaters',
      destination: 'Kerala',
      startDate: expect.stringMatching(/-15$/),
      travelers: 3,
      budgetPaise: 15_000_000,
      phone: '+919876543210',
      notes: 'Vegetarian meals, please.',
    },
  ]);
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(page.getByRole('button', { name: 'Enquire' })).toBeVisible();
});
