import { expect, test, type Page } from '@playwright/test';

import { dragBy, openPreview } from './preview';

const SPRING_COORDINATE = { latitude: 40.3342, longitude: -105.6021 };

function getSpringPin(page: Page) {
  return page.getByRole('button', { name: 'Pin 3, Upper spring' });
}

async function openSpringEditor(page: Page) {
  await page.getByText('Upper spring', { exact: true }).click();
  await page.getByRole('button', { name: /^Edit/ }).click();
}

async function readEditorCoordinate(page: Page) {
  const text = await page.getByRole('textbox', { name: 'Location' }).inputValue();
  const [latitude = NaN, longitude = NaN] = text.split(',').map(Number);
  return { latitude, longitude };
}

test.beforeEach(({ page }) => openPreview(page, '/lists/sample-waypoints?sampleData'));

test('dragging a pin down and to the right stores a coordinate to the southeast', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Map & Compass' }).click();
  await dragBy(getSpringPin(page), 60, 80);
  await expect(page.getByText('Moved “Upper spring”')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await openSpringEditor(page);

  const { latitude, longitude } = await readEditorCoordinate(page);
  expect(latitude - SPRING_COORDINATE.latitude).toBeCloseTo(-0.0154, 3);
  expect(longitude - SPRING_COORDINATE.longitude).toBeCloseTo(0.0151, 3);
});

test('dragging the pin of the edited waypoint changes its form', async ({ page }) => {
  await openSpringEditor(page);
  await page.getByRole('button', { name: 'Map & Compass' }).click();
  await dragBy(getSpringPin(page), -60);
  await page.getByRole('button', { name: 'Close' }).click();

  const { longitude } = await readEditorCoordinate(page);
  expect(longitude).toBeLessThan(SPRING_COORDINATE.longitude);
});

test('dragging the map moves the pins with it', async ({ page }) => {
  await page.getByRole('button', { name: 'Map & Compass' }).click();
  await getSpringPin(page).hover();
  const startX = (await getSpringPin(page).boundingBox())?.x ?? NaN;

  await page.mouse.move(200, 120);
  await page.mouse.down();
  await page.mouse.move(50, 120, { steps: 30 });

  await expect
    .poll(async () => (await getSpringPin(page).boundingBox())?.x)
    .toBeLessThan(startX - 120);
});
