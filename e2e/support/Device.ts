import type {Locator, Page} from '@playwright/test';

import {
  createLaunchUrl,
  type LaunchOptions,
} from '../../dev/preview/device/launchOptions';
import type {DeviceSettings} from '../../dev/preview/device/types';
import type {DevSession} from '../../dev/preview/devApiTypes';
import {waitForSignInCode} from './devServer';
import {getCenter, moveFinger, type Point} from './touch';

const dragRestMs = 400;

/** One simulated phone: the app's page and the controls around it. */
export class Device {
  constructor(readonly page: Page) {}

  /** Starts the app: signed in with a `session`, otherwise as it was left. */
  async launch(
    session?: DevSession,
    options: Omit<LaunchOptions, 'sessionToken'> = {},
  ): Promise<void> {
    await this.page.goto(
      createLaunchUrl({
        ...options,
        sessionToken: session?.token,
      }),
    );
  }

  /** Kills the app and starts it again. Works offline too. */
  async restart(): Promise<void> {
    await this.page.reload();
  }

  /** Signs in on the Sign-in screen, with the code that the server mails. */
  async signInByEmail(email: string): Promise<void> {
    await this.page.getByRole('textbox', {name: 'Email'}).fill(email);
    await this.page.getByRole('button', {name: 'Send code'}).click();
    await this.page
      .getByRole('textbox', {name: /code/i})
      .fill(await waitForSignInCode(email));
  }

  async updateSettings(settings: Partial<DeviceSettings>): Promise<void> {
    await this.page.evaluate(
      changes => window.previewDevice.settings.setState(changes),
      settings,
    );
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.updateSettings({isOffline});
  }

  /** Waits until the app opens another app, and returns the link. */
  async waitForExternalUrl(): Promise<string> {
    const url = await this.page.waitForFunction(
      () => window.previewDevice.settings.getState().externalUrl,
    );
    return (await url.jsonValue())!;
  }

  /** Waits until the app opens another app, then brings Doorpath back. */
  async returnToApp(): Promise<void> {
    await this.pressSystemButton('Return to Doorpath');
  }

  async shareText(text: string): Promise<void> {
    await this.page.evaluate(
      value => window.previewDevice.shareText(value),
      text,
    );
  }

  async shareImage(png: Buffer): Promise<void> {
    const uri = `data:image/png;base64,${png.toString('base64')}`;
    await this.page.evaluate(
      value => window.previewDevice.shareImage(value),
      uri,
    );
  }

  /** Shares a drawn delivery screenshot that contains `lines`. */
  async shareScreenshot(lines: string[]): Promise<void> {
    await this.page.evaluate(
      value => window.previewDevice.shareScreenshot(value),
      lines,
    );
  }

  async pickFromGallery(name: 'Door' | 'Doorbell' | 'Logo'): Promise<void> {
    await this.page
      .locator('#system')
      .getByAltText(name, {exact: true})
      .click();
  }

  /** Presses a button of the cropper, the gallery or a permission prompt. */
  async pressSystemButton(
    name:
      'Use photo' | 'Cancel' | 'Allow' | 'Don’t allow' | 'Return to Doorpath',
  ): Promise<void> {
    await this.page.locator('#system').getByText(name, {exact: true}).click();
  }

  /** Drags `source` by an offset or onto `target`, and releases it at rest. */
  async drag(source: Locator, target: Locator | Point): Promise<void> {
    const start = await getCenter(source);
    const end =
      'x' in target
        ? {x: start.x + target.x, y: start.y + target.y}
        : await getCenter(target);
    await moveFinger(this.page, start, end, dragRestMs);
  }

  /** Swipes across `source` by `offset`, and releases it while moving. */
  async swipe(source: Locator, offset: Point): Promise<void> {
    const {x, y} = await getCenter(source);
    await moveFinger(
      this.page,
      {x: x - offset.x / 2, y: y - offset.y / 2},
      {x: x + offset.x / 2, y: y + offset.y / 2},
      0,
    );
  }
}
