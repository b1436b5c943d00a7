import {createUniqueEmail, waitForSignInCode} from './support/devServer';
import {expect, test} from './support/test';

test('a phone-sized window shows only the app', async ({page}) => {
  await page.goto('/');

  await expect(page.getByRole('textbox', {name: 'Email'})).toBeVisible();
  await expect(page.getByText('Mail inbox')).toBeHidden();
});

test('offline mode closes the socket, and the app reconnects afterwards', async ({
  device,
  organization,
  page,
}) => {
  const firstSocketPromise = page.waitForEvent('websocket');
  await device.launch(organization.courier, {
    settings: {isMapAvailable: false},
  });
  const firstSocket = await firstSocketPromise;

  await device.setOffline(true);
  await expect.poll(() => firstSocket.isClosed()).toBe(true);

  const secondSocketPromise = page.waitForEvent('websocket');
  await device.setOffline(false);
  expect((await secondSocketPromise).url()).toContain('/api/socket.io/');
});

test('the app restarts in offline mode without reaching the API', async ({
  device,
  organization,
  page,
}) => {
  const menuButton = page.getByRole('button', {name: 'Open menu'});
  await device.launch(organization.courier, {
    settings: {isMapAvailable: false},
  });
  await expect(menuButton).toBeVisible();
  await device.setOffline(true);
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));

  await device.restart();

  await expect(menuButton).toBeVisible();
  expect(requestUrls.filter(url => url.includes('/api/'))).toEqual([]);
});

test.describe('in a desktop window', () => {
  test.use({viewport: {width: 1280, height: 900}, isMobile: false});

  test('the inbox shows the sign-in code', async ({page}) => {
    const email = createUniqueEmail();
    await page.goto('/');
    const phone = page.getByTitle('Doorpath').contentFrame();

    await phone.getByRole('textbox', {name: 'Email'}).fill(email);
    await phone.getByRole('button', {name: 'Send code'}).click();

    await expect(page.getByRole('complementary')).toContainText(
      await waitForSignInCode(email),
    );
  });

  test('a test login signs in with one click', async ({page}) => {
    await page.goto('/');
    const phone = page.getByTitle('Doorpath').contentFrame();

    await page.getByRole('button', {name: 'nobody@example.com'}).click();

    await expect(
      phone.getByText('Ask your organization for access'),
    ).toBeVisible();
  });
});
