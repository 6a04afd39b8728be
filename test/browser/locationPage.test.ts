import { launchChromium } from '../support/chromium';
import { setUpServer } from '../support/setUpServer';
import { createTestServer } from '../support/testServer';
import { createTestUser } from '../support/testUser';
import {
  addConfirmedCaregiver,
  endUndoWindow,
  getLocationPath,
  postHelpRequest,
} from '../support/texts';

const server = setUpServer(createTestServer);
const DISPLAY_NAME = '<img src=x onerror=alert(1)><b>Zoë & Sam';
let browser;
let page;
let requestedUrls;

beforeAll(async () => {
  browser = await launchChromium();
});

afterAll(() => browser.close());

beforeEach(async () => {
  const user = await createTestUser(server, { profile: { displayName: DISPLAY_NAME } });
  await addConfirmedCaregiver(server, user);
  await postHelpRequest(user, { lat: 40.7128, lng: -74.006, accuracyM: 20 });
  await endUndoWindow(server);
  requestedUrls = [];
  page = await browser.newPage({ viewport: { width: 320, height: 568 } });
  page.on('request', (request) => requestedUrls.push(request.url()));
  await page.goto(server.url + getLocationPath(server));
});

test("markup in the owner's name stays text", async () => {
  expect(await page.locator('h1').textContent()).toBe(`${DISPLAY_NAME} needs help`);
});

test('has no script and loads nothing else', async () => {
  expect(await page.locator('script').count()).toBe(0);
  expect(requestedUrls).toEqual([page.url()]);
});

test('fits a small phone', async () => {
  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
});

test('links to the owner, the maps app and 911', async () => {
  const links = await page
    .locator('a')
    .evaluateAll((anchors) => anchors.map((anchor) => anchor.href));

  expect(links).toEqual([
    'tel:+12025550101',
    expect.stringContaining('40.71280,-74.00600'),
    'tel:911',
  ]);
});
