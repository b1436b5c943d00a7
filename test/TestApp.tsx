import {act, fireEvent, render, screen} from '@testing-library/react-native';
import axios from 'axios';

import {App} from '@/app/App';
import {SESSION_TOKEN_KEY} from '@/entities/session/model/sessionStore';
import type {Schemas} from '@/shared/api/types';

import {FakeDevice} from './fake-adapters/FakeDevice';
import type {FakeBuilding} from './fake-api/database';
import {
  addBuilding,
  addOrganization,
  addSession,
  addUser,
} from './fake-api/factories';
import {FakeApi} from './fake-api/FakeApi';

const config = {apiUrl: 'https://api.example.com', version: '1.0.0'};

interface TestAppOptions {
  role?: Schemas['Role'];
  organization?: Partial<Schemas['Organization']>;
  user?: Partial<Schemas['User']>;
  isSignedIn?: boolean;
}

/** The whole app on a fake phone and the fake API, with one member. Turns on fake timers. */
export class TestApp {
  readonly api = new FakeApi();
  readonly database = this.api.database;
  readonly device = new FakeDevice(this.api);
  readonly organization: Schemas['Organization'];
  readonly user: Schemas['User'];

  constructor({
    role = 'courier',
    organization,
    user,
    isSignedIn = true,
  }: TestAppOptions = {}) {
    jest.useFakeTimers();
    axios.defaults.adapter = this.api.axiosAdapter;
    this.organization = addOrganization(this.database, organization);
    this.user = this.addMember(role, user);
    if (isSignedIn) {
      this.storeToken(this.user);
    }
  }

  addMember(role: Schemas['Role'], overrides?: Partial<Schemas['User']>) {
    const user = addUser(this.database, overrides);
    this.database.memberships.push({
      userId: user.id,
      organizationId: this.organization.id,
      role,
    });
    return user;
  }

  addBuilding(overrides?: Partial<FakeBuilding>) {
    return addBuilding(this.database, this.organization.id, overrides);
  }

  /** The next start is signed in as `user`. */
  storeToken(user: Schemas['User']) {
    this.device.secureStorage.values.set(
      SESSION_TOKEN_KEY,
      addSession(this.database, user.id),
    );
  }

  async start() {
    await render(<App adapters={this.device.adapters} config={config} />);
    await advanceTime(100);
  }

  /** Ends the process and starts it again. Only the device's storage remains. */
  async restart() {
    await screen.unmount();
    await this.start();
  }
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', {name}));
}

export async function typeText(label: string | RegExp, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openDrawerItem(name: string | RegExp) {
  await pressButton('Open menu');
  await pressButton(name);
}

/** Searches on Home and opens the first result whose text matches `resultName`. */
export async function openAddress(
  query: string,
  resultName: RegExp = new RegExp(query),
) {
  await typeText('Search an address', query);
  await advanceTime(400);
  await pressButton(resultName);
}

export async function signInByEmail(app: TestApp, email: string) {
  await typeText('Email', email);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await typeText('6-digit code', app.database.codesByEmail.get(email)!);
}
