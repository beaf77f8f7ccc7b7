import { expect, type Locator, type Page } from '@playwright/test';
import { addPhoto, chooseOption, getButton, pressButton } from './steps';

/** Starts on Asset detail, and leaves the form open. */
export async function fillRapidAssessment(
  page: Page,
  rating: string,
  damageLevel = '2 · Moderate',
): Promise<void> {
  await pressButton(page, 'Rapid assessment');
  await chooseOption(page, rating);
  await chooseOption(page, damageLevel);
}

export async function saveAssessment(page: Page): Promise<void> {
  await expect(getButton(page, 'Move pin')).toBeVisible();
  await pressButton(page, 'Save assessment');
  await pressButton(page, 'Dismiss');
}

export function getElementSection(page: Page, elementName: string): Locator {
  return page.getByRole('group', { name: elementName, exact: true });
}

export async function chooseCondition(
  page: Page,
  elementName: string,
  condition: string,
): Promise<void> {
  await getElementSection(page, elementName)
    .getByRole('radio', { name: condition })
    .click();
}

export async function addElementDetails(
  page: Page,
  elementName: string,
  note: string,
): Promise<void> {
  const section = getElementSection(page, elementName);
  await getButton(section, 'Add note or photos').click();
  await section.getByRole('textbox').fill(note);
  await addPhoto(page, `Camera · ${elementName}`);
  await expect(getButton(section, 'Photo 1 of 1')).toBeVisible();
}

/** Starts on Home. */
export async function openAssessmentList(
  page: Page,
  eventName: string,
): Promise<void> {
  await pressButton(page, /^Events/);
  await page.getByRole('button', { name: eventName }).click();
  await pressButton(page, /^Assessments/);
}
