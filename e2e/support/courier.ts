import {expect, type Page} from '@playwright/test';

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', {name, exact: true}).click();
}

export async function searchAddress(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox', {name: 'Search an address'}).fill(text);
  await expect(
    page.getByRole('heading', {name: /^(Results|Saved on this phone)$/}),
  ).toBeVisible();
}

/** Searches on Home and opens the result whose title is `title`. */
export async function openAddress(
  page: Page,
  title: string,
  text = title,
): Promise<void> {
  await searchAddress(page, text);
  await page.getByRole('button').getByText(title, {exact: true}).click();
  await expect(
    page.getByRole('heading', {name: title, exact: true}),
  ).toBeVisible();
}
