import { expect, test } from '../support/fixtures';

const REPORT = 'The map is blank <b>again</b> & I leave tomorrow';

test('a guest reports an issue, signs in on sending it, and reads the agent’s reply', async ({
  page,
  backend,
  signInOnScreen,
}) => {
  const button = (name) => page.getByRole('button', { name, exact: true });
  await page.goto('/profile');
  await button('Report an issue').click();
  await expect(page.getByRole('radio', { name: 'Problem with the app' })).toBeChecked();
  await page.getByRole('textbox', { name: 'Message' }).fill(REPORT);

  await button('Back').click();
  await button('Keep editing').click();
  await button('Send').click();
  const { uid } = await signInOnScreen();
  await expect(page.getByRole('heading', { name: 'Problem with the app' })).toBeVisible();
  await expect(page.getByText('Open', { exact: true })).toBeVisible();

  const { docs } = await backend.db.collection('supportTickets').where('userId', '==', uid).get();
  expect(docs.map((doc) => doc.get('message'))).toEqual([REPORT]);
  const agent = await backend.agent();
  await backend.call(agent.uid, 'staff', 'workTicket', {
    id: docs[0].id,
    status: 'resolved',
    reply: 'The map is back. Have a good trip!',
  });

  await page.goto('/notifications');
  await button(/Support replied/).click();
  await expect(page.getByText('Resolved')).toBeVisible();
  await expect(page.getByText(REPORT)).toBeVisible();
  await expect(page.getByText('The map is back. Have a good trip!').last()).toBeVisible();
});
