import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {advanceTime, TestApp, typeText} from '../../test/TestApp';

const PROXY_ERROR = {status: 502, data: '<html>Bad Gateway</html>'};

/** Search fails at a proxy, and every other route answers a little later. */
async function startWithFailingSearch() {
  const app = new TestApp();
  await app.start();
  app.api.intercept(/./, async (request, dispatch) => {
    const isSearch = request.url.includes('search');
    await new Promise(resolve => setTimeout(resolve, isSearch ? 50 : 100));
    return isSearch ? PROXY_ERROR : dispatch();
  });
  await typeText('Search an address', 'Mill Lane');
  return app;
}

test('one failing route among working ones causes no refetch loop', async () => {
  const app = await startWithFailingSearch();

  for (let count = 0; count < 150; count++) {
    await advanceTime(100);
  }

  expect(app.api.findRequests(/search/).length).toBeLessThan(5);
});

test('the search after a failed one asks the server again', async () => {
  const app = await startWithFailingSearch();
  app.addBuilding({street: 'Park Road'});
  await advanceTime(400);
  await screen.findByText('Offline. Showing saved data.');
  app.api.intercept(/search/, (_, dispatch) => dispatch());

  await typeText('Search an address', 'Park Road');
  await advanceTime(400);

  expect(await screen.findByText('Park Road 12')).toBeOnTheScreen();
});

test('screen readers hear that the connection is lost', async () => {
  const app = new TestApp();
  await app.start();

  await app.device.setOnline(false);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Offline. Showing saved data.',
  );
});
