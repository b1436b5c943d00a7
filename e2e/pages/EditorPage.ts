import type {Locator, Page} from '@playwright/test';

import {pressButton} from '../support/courier';
import type {Device} from '../support/Device';
import {expect} from '../support/test';

type SamplePhoto = 'Door' | 'Doorbell';

interface DoorInput {
  label: string;
  unitRanges?: string;
  accessCode?: string;
  accessHours?: string;
  photo?: SamplePhoto;
  /** Two-metre steps east of the building's pin. */
  eastStepCount?: number;
}

interface StepInput {
  text: string;
  kind?: string;
  floor?: string;
  doorbellName?: string;
  photo?: SamplePhoto;
  /** The label of the only door that the step leads to. */
  door?: string;
  marker?: string;
}

/** Drives the Contribution Editor. */
export class EditorPage {
  private readonly page: Page;

  constructor(private readonly device: Device) {
    this.page = device.page;
  }

  async openFromDrawer(): Promise<void> {
    await pressButton(this.page, 'Open menu');
    await pressButton(this.page, 'Add a building');
  }

  /** Opens the editor from the drawer, at the first result that starts with `address`. */
  async open(address: string): Promise<void> {
    await this.openFromDrawer();
    await this.chooseAddress(address);
  }

  async chooseAddress(address: string): Promise<void> {
    await this.page
      .getByRole('searchbox', {name: 'Street and house number'})
      .fill(address);
    await this.page
      .getByRole('button', {name: new RegExp(`^${address}\\b`)})
      .first()
      .click();
  }

  async openStage(
    name: 'Address' | 'Markers' | 'Steps' | 'Preview',
  ): Promise<void> {
    await this.page.getByRole('tab', {name}).click();
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', {name, exact: true});
  }

  async addDoor(door: DoorInput): Promise<void> {
    await this.openStage('Markers');
    await pressButton(this.page, 'Add door');
    for (let count = 0; count < (door.eastStepCount ?? 0); count++) {
      await pressButton(this.page, 'Move east');
    }
    await pressButton(this.page, 'Confirm position');
    await this.fillFields({
      Label: door.label,
      'Units behind this door': door.unitRanges,
      'Door code': door.accessCode,
      Hours: door.accessHours,
    });
    if (door.photo) {
      await this.addPhoto(door.photo);
    }
    await pressButton(this.page, 'Done');
  }

  async addStep(step: StepInput): Promise<void> {
    await this.openStage('Steps');
    await pressButton(this.page, 'Add step');
    await this.fillFields({
      Instruction: step.text,
      Floor: step.floor,
      'Doorbell name': step.doorbellName,
    });
    await this.chooseOptions({
      'Kind of step': step.kind,
      'On the way to': step.door,
      Marker: step.marker,
    });
    if (step.photo) {
      await this.addPhoto(step.photo);
    }
    await pressButton(this.page, 'Done');
  }

  /** Picks a photo for the open marker or step. It does not wait for the upload. */
  async addPhoto(name: SamplePhoto): Promise<void> {
    await pressButton(this.page, 'Gallery');
    await this.device.pickFromGallery(name);
    await this.device.pressSystemButton('Use photo');
    await expect(
      this.page.getByRole('button', {name: 'Remove photo'}),
    ).toBeVisible();
  }

  /** A valid draft goes on to My Contributions. */
  async submit(): Promise<void> {
    await this.openStage('Preview');
    await pressButton(this.page, 'Submit for review');
  }

  private async fillFields(
    values: Record<string, string | undefined>,
  ): Promise<void> {
    for (const [name, value] of Object.entries(values)) {
      if (value !== undefined) {
        await this.getField(name).fill(value);
      }
    }
  }

  private async chooseOptions(
    options: Record<string, string | undefined>,
  ): Promise<void> {
    for (const [group, name] of Object.entries(options)) {
      if (name !== undefined) {
        await this.page
          .getByRole('radiogroup', {name: group})
          .getByRole('radio', {name, exact: true})
          .click();
      }
    }
  }
}
