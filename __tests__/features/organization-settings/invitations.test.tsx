import {fireEvent, screen} from '@testing-library/react-native';

import {
  openDrawerItem,
  pressButton,
  TestApp,
  typeText,
} from '../../../test/TestApp';

async function enterEmails(text: string) {
  const app = new TestApp({role: 'admin', user: {email: 'sam@example.com'}});
  await app.start();
  await openDrawerItem('Organization');
  await pressButton(/^Invite people/);
  await typeText('Email addresses', text);
  return app;
}

function createEmailList(count: number) {
  return Array.from({length: count}, (_, index) => `c${index}@example.com`);
}

test('invites a pasted depot in one request, with the chosen role', async () => {
  const emails = createEmailList(40);
  const app = await enterEmails(emails.join('\n'));
  await fireEvent.press(screen.getByRole('radio', {name: /^Contributor/}));

  await pressButton('Send 40 invitations');

  await screen.findByText('40 invitations sent');
  expect(app.api.findRequests(/invitations/).map(({body}) => body)).toEqual([
    {emails, role: 'contributor'},
  ]);
});

test('shows a result for each address', async () => {
  await enterEmails('ana@example.com, sam@example.com, bo@');

  await pressButton('Send 3 invitations');

  for (const result of [
    'ana@example.com: Invited',
    'sam@example.com: Already a member',
    'bo@: Not an email address',
  ]) {
    expect(await screen.findByLabelText(result)).toBeOnTheScreen();
  }
});

test('returns only the refused addresses for correction', async () => {
  await enterEmails('ana@example.com, bo@');
  await pressButton('Send 2 invitations');

  await pressButton('Correct 1 address');

  expect(await screen.findByLabelText('Email addresses')).toHaveDisplayValue(
    'bo@',
  );
});

test.each([
  [0, 'Enter at least one email address'],
  [201, 'Invite up to 200 people at a time'],
])('refuses %i addresses without a request', async (count, message) => {
  const app = await enterEmails(createEmailList(count).join('\n'));

  await pressButton(/^Send/);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(app.api.findRequests(/invitations/)).toEqual([]);
});

test('keeps the list when sending fails', async () => {
  const app = await enterEmails('ana@example.com');
  await app.device.setOnline(false);

  await pressButton('Send 1 invitation');

  await screen.findByText(/can’t be reached/);
  expect(screen.getByLabelText('Email addresses')).toHaveDisplayValue(
    'ana@example.com',
  );
});

test('asks before discarding typed addresses', async () => {
  await enterEmails('ana@example.com');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByText('Your team’s app')).toBeOnTheScreen();
});
