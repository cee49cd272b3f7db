import { source as axeSource } from 'axe-core';

import { launchChromium } from '../../scripts/chromium';
import { chooseOption, getControl, openApp, pressControls } from '../../scripts/preview/appPage';
import { startPreviewServer } from '../../scripts/preview/startPreviewServer';
import { FIRST_OPTION, SCREEN_PATHS } from '../../scripts/screenPaths';

const PATHS = { Home: { steps: [], expectedLabel: 'Settings' }, ...SCREEN_PATHS };

let server;
let browser;

beforeAll(async () => {
  server = await startPreviewServer();
  browser = await launchChromium();
}, 600_000);

afterAll(async () => {
  await browser?.close();
  await server?.close();
});

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
  rules: {
    // This experimental rule expects a label to contain icon glyphs, and the details that a phone reads as a hint.
    'label-content-name-mismatch': { enabled: false },
    // It concerns a browser's tab order. A phone's screen reader scrolls any scroll view.
    'scrollable-region-focusable': { enabled: false },
  },
  // An article's frame runs no script.
  iframes: false,
};

async function findViolations(page) {
  await page.evaluate(axeSource);
  const { violations } = await page.evaluate(`axe.run(${JSON.stringify(AXE_OPTIONS)})`);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

describe.each(Object.entries(PATHS))('the %s screen', (_, { steps, expectedLabel }) => {
  const requestUrls = [];
  let page;

  beforeAll(async () => {
    page = await openApp(browser, 'about:blank');
    page.context().on('request', (request) => requestUrls.push(request.url()));
    page.on('websocket', (socket) => requestUrls.push(socket.url()));
    await page.goto(server.url);
    for (const step of ['Accept', ...steps])
      await (step === FIRST_OPTION ? chooseOption(page, 0) : pressControls(page, step));
    const expectedText = page.getByText(expectedLabel, { exact: true }).filter({ visible: true });
    await getControl(page, expectedLabel).or(expectedText).first().waitFor();
  }, 120_000);

  afterAll(() => page.context().close());

  it('has no WCAG 2.2 AA violation that axe detects', async () => {
    expect(await findViolations(page)).toEqual([]);
  });

  it("requests nothing but the app's own files", () => {
    expect(new Set(requestUrls.map((url) => new URL(url).origin))).toEqual(
      new Set([new URL(server.url).origin]),
    );
  });
});
