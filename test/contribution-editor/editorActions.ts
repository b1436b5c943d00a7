import {fireEvent, screen, within} from '@testing-library/react-native';

import {
  advanceTime,
  openDrawerItem,
  pressButton,
  TestApp,
  typeText,
} from '../TestApp';

/** A contributor's app in which Mill Lane 12 has a record but no directions. */
export function createContributorApp() {
  const app = new TestApp({role: 'contributor'});
  return {app, building: app.addBuilding({directions: null})};
}

export async function chooseAddress(address = 'Mill Lane 12') {
  await typeText('Street and house number', address);
  await advanceTime(400);
  await pressButton(new RegExp(`^${address}`));
  await advanceTime(100);
}

export async function openEditor(address?: string) {
  await openDrawerItem('Add a building');
  await chooseAddress(address);
}

/** Starts the app and opens the editor at Mill Lane 12, which has no directions. */
export async function startNewBuilding() {
  const {app, building} = createContributorApp();
  await app.start();
  await openEditor();
  return {app, building};
}

export async function openStage(name: string) {
  await fireEvent.press(await screen.findByRole('tab', {name}));
}

export async function chooseOption(group: string, name: string) {
  await fireEvent.press(
    within(screen.getByLabelText(group)).getByRole('radio', {name}),
  );
}

export async function fillFields(fields: Record<string, string>) {
  for (const [label, text] of Object.entries(fields)) {
    // By value too, since a chip can have the same label as a field.
    const input = screen
      .getAllByLabelText(label)
      .find(element => 'value' in element.props);
    await fireEvent.changeText(input!, text);
  }
}

export async function openNewDoor() {
  await openStage('Markers');
  await pressButton('Add door');
  await pressButton('Confirm position');
}

export async function addDoor(fields: Record<string, string> = {}) {
  await openNewDoor();
  await fillFields(fields);
  await pressButton('Done');
}

export async function openNewStep(text = '') {
  await openStage('Steps');
  await pressButton('Add step');
  await typeText('Instruction', text);
}

export async function addStep(text = 'Go in.', door?: string) {
  await openNewStep(text);
  if (door) {
    await chooseOption('On the way to', door);
  }
  await pressButton('Done');
}

export async function submitDraft() {
  await openStage('Preview');
  await pressButton('Submit for review');
  await advanceTime(100);
}

export function getSubmittedPayload(app: TestApp) {
  expect(app.api.contributions.items).toHaveLength(1);
  return app.api.contributions.items[0]!.payload!;
}
