import { test, type Page } from '@playwright/test';

import { dragBy, openPreview } from '../preview';
import { captureScreen } from './captureScreen';

const MAP_URL = '/lists/sample-waypoints/map?sampleData';
const NEW_WAYPOINT_URL = '/lists/sample-waypoints/items/new?sampleData';
const NEW_BUSINESS_URL = '/lists/sample-business/items/new?sampleData';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

async function searchPlaces(page: Page, query: string, expectedText: string) {
  await page.getByRole('searchbox').fill(query);
  await page.getByText(expectedText).first().waitFor();
}

test('the map and compass', async ({ page }) => {
  await openPreview(page, MAP_URL);
  await pressButton(page, 'Pin 3, Upper spring');
  await captureScreen(page, 'map-no-fix');
  await pressButton(page, 'Get GPS');
  await page.getByText('Fix just now').waitFor();
  await captureScreen(page, 'map-fix');
  await dragBy(page.getByRole('button', { name: 'Pin 3, Upper spring' }), 40, 40);
  await captureScreen(page, 'map-pin-moved');
  await pressButton(page, 'Undo');
  await page.getByRole('button', { name: 'Zoom out' }).click({ clickCount: 8 });
  await captureScreen(page, 'map-tiles');
});

test('the map of 500 waypoints', async ({ page }) => {
  await openPreview(page, '/lists/long-route/map?longRoute');
  await page.getByRole('button', { name: /^Pin 1,/ }).waitFor();
  await captureScreen(page, 'map-long-route');
  await page.setViewportSize({ width: 844, height: 390 });
  await pressButton(page, 'Fit all');
  await captureScreen(page, 'map-landscape');
});

test('the map without location, a compass or tiles', async ({ page }) => {
  await openPreview(page, `${MAP_URL}&location=denied&compass=none&tiles=missing`);
  await pressButton(page, 'Get GPS');
  await captureScreen(page, 'map-unavailable');
});

test('the map of an empty list', async ({ page }) => {
  await openPreview(page, '/lists/sample-waypoints?sampleData');
  await page.getByText('Trailhead').waitFor();
  await pressButton(page, 'List menu');
  await pressButton(page, 'Select and reorder');
  await pressButton(page, 'Select all');
  await pressButton(page, /^Delete$/);
  await page.getByRole('button', { name: 'Undo' }).waitFor();
  await openPreview(page, '/lists/sample-waypoints/map');
  await page.getByText('No waypoints yet').waitFor();
  await captureScreen(page, 'map-empty');
});

test('a new waypoint', async ({ page }) => {
  await openPreview(page, NEW_WAYPOINT_URL);
  await pressButton(page, 'Map & Compass');
  await captureScreen(page, 'map-no-coordinate');
  await pressButton(page, 'Close');
  await pressButton(page, 'Get GPS');
  await page.getByText(/^Accurate to/).waitFor();
  await captureScreen(page, 'gps-located');
});

test('Get GPS without permission', async ({ page }) => {
  await openPreview(page, `${NEW_WAYPOINT_URL}&location=denied`);
  await pressButton(page, 'Get GPS');
  await captureScreen(page, 'gps-denied');
});

test('Get GPS without a signal', async ({ page }) => {
  await openPreview(page, `${NEW_WAYPOINT_URL}&location=noSignal`);
  await pressButton(page, 'Get GPS');
  await page.getByText(/^No GPS signal/).waitFor();
  await captureScreen(page, 'gps-no-signal');
});

test('Place Search', async ({ page }) => {
  await openPreview(page, NEW_BUSINESS_URL);
  await page.getByRole('textbox', { name: 'Address', exact: true }).fill('18 Pier Lane');
  await pressButton(page, 'Lookup');
  await captureScreen(page, 'places-intro');
  await searchPlaces(page, 'zzqx', 'No results');
  await captureScreen(page, 'places-no-results');
  await searchPlaces(page, 'colorado', 'Colorado Springs');
  await captureScreen(page, 'places-results');
  await pressButton(page, /^Colorado Springs, Place/);
  await captureScreen(page, 'places-replace');
});

test('Place Search while offline', async ({ page }) => {
  await openPreview(page, `${NEW_BUSINESS_URL}&offline`);
  await pressButton(page, 'Lookup');
  await searchPlaces(page, 'starbucks', 'Starbucks Reserve');
  await captureScreen(page, 'places-offline');
});

test('Place Search without its file', async ({ page }) => {
  await openPreview(page, `${NEW_BUSINESS_URL}&places=failing`);
  await pressButton(page, 'Lookup');
  await searchPlaces(page, 'denver', 'No connection');
  await captureScreen(page, 'places-failed');
});
