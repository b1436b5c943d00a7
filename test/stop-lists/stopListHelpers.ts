import {fireEvent, screen} from '@testing-library/react-native';

import {
  advanceTime,
  openDrawerItem,
  pressButton,
  TestApp,
  typeText,
} from '../TestApp';

export const ADDRESSES = ['Mill Lane 1', 'Mill Lane 2', 'Mill Lane 3'];

export async function openList(name = 'Round') {
  await openDrawerItem('Stop lists');
  await pressButton(new RegExp(`^${name}`));
  await advanceTime(100);
}

/** Starts the app and opens the list "Round", which the server already holds. */
export async function startWithList(texts = ADDRESSES, app = new TestApp()) {
  const list = app.api.stopLists.add(app.user.id, 'Round', texts);
  await app.start();
  await openList();
  return {app, list};
}

/** The addresses of the rendered rows, from the top. */
export function getRowAddresses() {
  return screen
    .queryAllByRole('button', {name: /^Reorder /})
    .map(
      handle => handle.props.accessibilityLabel ?? handle.props['aria-label'],
    )
    .map(label => label.replace('Reorder ', ''));
}

export function getRow(address: string) {
  return screen.getByRole('button', {name: new RegExp(`^\\d+ ?${address}`)});
}

/** Presses a button of the topmost sheet, and lets the queue send. */
export async function pressSheetButton(name: string | RegExp) {
  await advanceTime(100);
  await fireEvent.press(screen.getAllByRole('button', {name}).at(-1)!);
  await advanceTime(100);
}

export async function runStopAction(address: string, action: string | RegExp) {
  await fireEvent.press(getRow(address));
  await pressSheetButton(action);
}

export async function deliverNextStop() {
  await pressButton('Delivered');
  await advanceTime(100);
}

export async function pasteLines(lines: string[]) {
  await pressButton('Add stops');
  await fireEvent.press(screen.getByRole('radio', {name: 'Paste'}));
  await typeText('Addresses, one per line', lines.join('\n'));
  await pressButton('Check addresses');
  await advanceTime(100);
}

export function createAddresses(count: number) {
  return Array.from({length: count}, (_, index) => `Mill Lane ${index + 1}`);
}
