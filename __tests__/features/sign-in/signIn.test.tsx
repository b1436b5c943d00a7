import {screen} from '@testing-library/react-native';

import {addOrganization} from '../../../test/fake-api/factories';
import {createNetworkError} from '../../../test/fake-api/FakeApi';
import {GOOGLE_EMAIL} from '../../../test/fake-api/routes/accounts';
import {
  advanceTime,
  pressButton,
  signInByEmail,
  TestApp,
  typeText,
} from '../../../test/TestApp';

async function startSignedOut(options = {}) {
  const app = new TestApp({...options, isSignedIn: false});
  await app.start();
  return app;
}

async function requestCode(email) {
  await typeText('Email', email);
  await pressButton('Send code');
}

test('a user without a membership can delete the account', async () => {
  const app = await startSignedOut();
  await signInByEmail(app, 'new@example.com');
  await pressButton('Delete account');

  await pressButton('Delete my account');

  await screen.findByRole('button', {name: 'Send code'});
  expect(app.database.users.map(user => user.email)).not.toContain(
    'new@example.com',
  );
});

test('acceptance 1: a user without a membership is told to ask for access', async () => {
  const app = await startSignedOut();

  await signInByEmail(app, 'new@example.com');

  expect(
    await screen.findByText('Ask your organization for access'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Sign out'})).toBeOnTheScreen();
});

test('acceptance 2: the header has the colour and logo of the organization', async () => {
  const app = await startSignedOut({
    organization: {primaryColor: '#C62828', logoPhotoId: 'logo'},
  });

  await signInByEmail(app, app.user.email);

  expect(
    await screen.findByRole('img', {name: 'Harbour Couriers logo'}),
  ).toBeOnTheScreen();
  const [header] = screen.container.queryAll(
    element => element.props.role === 'banner',
  );
  expect(header).toHaveStyle({backgroundColor: '#C62828'});
});

test('a member of several organizations picks one', async () => {
  const app = await startSignedOut();
  const other = addOrganization(app.database, {name: 'Night Freight'});
  app.database.memberships.push({
    userId: app.user.id,
    organizationId: other.id,
    role: 'admin',
  });
  await signInByEmail(app, app.user.email);

  await pressButton(/Night Freight/);

  expect(
    await screen.findByRole('heading', {name: 'Night Freight'}),
  ).toBeOnTheScreen();
});

test('"Check again" opens Home once the user is invited', async () => {
  const app = await startSignedOut();
  const [membership] = app.database.memberships.splice(0);
  await signInByEmail(app, app.user.email);
  await advanceTime(100);
  app.database.memberships.push(membership);

  await pressButton('Check again');

  expect(await screen.findByLabelText('Search an address')).toBeOnTheScreen();
});

test('a malformed email is refused at the field', async () => {
  const app = await startSignedOut();

  await requestCode('sam@');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Enter an email address/,
  );
  expect(app.api.requests).toEqual([]);
});

test('a wrong code is reported', async () => {
  const app = await startSignedOut();
  await requestCode(app.user.email);

  await typeText('6-digit code', '000000');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /wrong or has expired/,
  );
});

test('a code pasted with spaces signs in', async () => {
  const app = await startSignedOut();
  await requestCode(app.user.email);
  await screen.findByLabelText('6-digit code');

  await typeText(
    '6-digit code',
    ` ${app.database.codesByEmail.get(app.user.email).replace(/^.../, '$& ')}`,
  );

  expect(await screen.findByLabelText('Search an address')).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  const app = await startSignedOut();
  await requestCode(app.user.email);
  expect(
    await screen.findByRole('button', {name: /New code in/}),
  ).toBeDisabled();

  await advanceTime(30_000);
  await pressButton('Send a new code');

  expect(
    await screen.findByText('A new code is on its way.'),
  ).toBeOnTheScreen();
});

test('nothing is stored when the server becomes unreachable during sign-in', async () => {
  const app = await startSignedOut();
  app.api.intercept(/memberships/, () => Promise.reject(createNetworkError()));

  await signInByEmail(app, app.user.email);

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
  expect(app.device.secureStorage.values.has('session-token')).toBe(false);
  expect(app.device.storage.getKeys()).toEqual([]);
});

test('Retry finishes a sign-in whose code was already accepted', async () => {
  const app = await startSignedOut();
  const restore = app.api.intercept(/memberships/, () =>
    Promise.reject(createNetworkError()),
  );
  await signInByEmail(app, app.user.email);
  await screen.findByRole('button', {name: 'Retry'});
  restore();

  await pressButton('Retry');

  expect(await screen.findByLabelText('Search an address')).toBeOnTheScreen();
});

test('Google signs in', async () => {
  await startSignedOut({user: {email: GOOGLE_EMAIL}});

  await pressButton('Continue with Google');

  expect(await screen.findByLabelText('Search an address')).toBeOnTheScreen();
});

test('cancelling Google sends nothing and shows no error', async () => {
  const app = await startSignedOut();
  app.device.googleIdToken = null;

  await pressButton('Continue with Google');
  await advanceTime(100);

  expect(app.api.requests).toEqual([]);
  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});

test('a Google identity that needs confirming is sent along with the code', async () => {
  const app = await startSignedOut();
  app.api.intercept(/auth\/google/, () => ({
    status: 403,
    data: {code: 'email_verification_required', error: 'Confirm'},
  }));
  await pressButton('Continue with Google');
  await screen.findByText(/Confirm your email once/);

  await signInByEmail(app, app.user.email);

  await screen.findByLabelText('Search an address');
  expect(app.api.findRequests(/verify/)[0].body).toMatchObject({
    googleIdToken: app.device.googleIdToken,
  });
});

test('a code that is entered after a wrong one replaces it', async () => {
  const app = await startSignedOut();
  await requestCode(app.user.email);
  await typeText('6-digit code', '000000');
  await screen.findByRole('alert');

  await typeText(
    '6-digit code',
    `000000${app.database.codesByEmail.get(app.user.email)}`,
  );

  expect(await screen.findByLabelText('Search an address')).toBeOnTheScreen();
});
