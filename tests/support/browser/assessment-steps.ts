import { expect, type Locator, type Page } from '@playwright/test';
import {
  assessmentInputSchema,
  type Assessment,
  type User,
} from '@standfast/domain';
import { createAssessment } from '../../../src/backend/services/assessment.service';
import { createAssessmentBody } from '../api/requests';
import type { PreviewServer } from './preview-server';
import { addPhoto, getButton, pressButton } from './steps';

export async function insertAssessment(
  server: PreviewServer,
  assessor: User,
  fields: Record<string, unknown>,
): Promise<Assessment> {
  const { record } = await createAssessment(
    server.dependencies,
    assessor,
    assessmentInputSchema.parse(createAssessmentBody(fields)),
    { sentAt: null, receivedAt: new Date().toISOString() },
  );
  return record;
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
