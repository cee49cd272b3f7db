import { launchChromium } from '../../scripts/chromium';
import { getControl, openApp, pressCheck, pressControls } from '../../scripts/preview/appPage';
import { startPreviewServer } from '../../scripts/preview/startPreviewServer';

let server;
let browser;
let page;

beforeAll(async () => {
  server = await startPreviewServer();
  browser = await launchChromium();
}, 600_000);

beforeEach(async () => {
  page = await openApp(browser, server.url);
  await pressControls(page, 'Accept');
});

afterEach(() => page.context().close());

afterAll(async () => {
  await browser?.close();
  await server?.close();
});

/** Saves run in order, so once this editor has closed, every earlier action is stored too. */
async function waitForPendingSaves() {
  await pressControls(page, 'Flight data', 'Save');
  await getControl(page, 'Save').waitFor({ state: 'hidden' });
}

async function waitUntilAboveFooter(label) {
  await page.waitForFunction(
    ([row, checkButton]) => {
      const { top, bottom } = row.getBoundingClientRect();
      return top > 100 && bottom < checkButton.getBoundingClientRect().top;
    },
    [await label.elementHandle(), await getControl(page, 'Check').elementHandle()],
  );
}

/** The Zoom out button is no sign of this: it can appear while the camera is still moving. */
async function waitUntilZoomedIn() {
  await page.waitForFunction(() => [...document.querySelectorAll('svg')].at(-1).viewBox.baseVal.width < 200);
}

describe('in Chromium', () => {
  it('acceptance check 2: three ticks and the Resume card survive a reload', async () => {
    await pressControls(page, 'Normal', /^Before start checklist/);
    await pressCheck(page, 3);
    await pressControls(page, 'Back', 'Back');
    await waitForPendingSaves();

    await page.reload();

    await pressControls(page, /^RESUME: Before start, 3 of/);
    await getControl(page, 'Check').waitFor();
    expect(await page.getByRole('checkbox', { checked: true }).count()).toBe(3);
  });

  it('keeps Check in one position while the list scrolls to the current item', async () => {
    await pressControls(page, /^START/);
    const initialBox = await getControl(page, 'Check').boundingBox();
    await pressCheck(page, 30);
    await waitUntilAboveFooter(page.getByRole('checkbox', { checked: false }).first());
    expect(await getControl(page, 'Check').boundingBox()).toEqual(initialBox);
  });

  it('opens a resumed run at its current item', async () => {
    await pressControls(page, /^START/);
    await pressCheck(page, 30);
    await pressControls(page, 'Back', /^RESUME/);
    await expect(
      waitUntilAboveFooter(page.getByRole('checkbox', { checked: false }).first()),
    ).resolves.toBeUndefined();
  });

  it('pans the deck map with a drag and selects the control under a tap', async () => {
    await pressControls(
      page,
      'Instruments',
      'Flight deck map',
      'Choose a control from a list',
      'Overhead',
      'Fire',
      'APU FIRE',
      'Close',
    );
    await waitUntilZoomedIn();
    const { x, y, width, height } = await getControl(page, /^The flight deck, unfolded/).boundingBox();
    const center = { x: x + width / 2, y: y + height / 2 };
    const getViewBox = () => page.locator('svg').last().getAttribute('viewBox');
    const initialViewBox = await getViewBox();

    await page.mouse.move(center.x, center.y);
    await page.mouse.down();
    await page.mouse.move(center.x + 100, center.y, { steps: 20 });
    expect(await getViewBox()).toBe(initialViewBox);
    await page.mouse.up();
    await page.mouse.click(center.x + 90, center.y);

    await expect(page.getByRole('heading', { name: 'APU FIRE' }).waitFor()).resolves.toBeUndefined();
  });

  it('turns a walkthrough page with a swipe', async () => {
    await pressControls(page, 'FMGC/MCDU', /^Enter a route/);
    const { y } = await getControl(page, /^Keys: type XAVN/).boundingBox();
    await page.mouse.move(340, y);
    await page.mouse.down();
    await page.mouse.move(40, y, { steps: 10 });
    await page.mouse.up();
    await expect(page.getByText(/^STEP 2 OF/).waitFor()).resolves.toBeUndefined();
  });

  it('builds and draws the 3D scene', async () => {
    page.setDefaultTimeout(240_000);
    await pressControls(page, '3D Cockpit', 'Threshold 09', 'Reduced');
    await page.setViewportSize({ width: 844, height: 390 });
    await pressControls(page, 'Start');
    await getControl(page, 'Cancel').waitFor();
    await getControl(page, 'Cancel').waitFor({ state: 'hidden' });

    expect(await getControl(page, '3D view of the airport').count()).toBe(1);
  }, 300_000);

  it('opens a procedure with the network off', async () => {
    await page.context().setOffline(true);
    await pressControls(page, 'Abnormal', /^Stall recovery/, 'Check');
    expect(await page.getByRole('checkbox', { checked: true }).count()).toBe(1);
  });
});
