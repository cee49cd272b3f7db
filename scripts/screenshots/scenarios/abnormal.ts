import { fillFields, getControl, pressCheck, pressControls } from '../../preview/appPage';
import type { Scenario } from '../scenario';

export const captureAbnormalList: Scenario = async (page, capture) => {
  await pressControls(page, 'Abnormal');
  await capture('abnormal-list');
  await pressControls(page, 'Caution');
  await capture('abnormal-list-caution');
  await fillFields(page, { 'Search procedures': 'coffee maker' });
  await capture('abnormal-list-no-match');
  await pressControls(page, 'Show all procedures');
  await fillFields(page, { 'Search procedures': 'hyd' });
  await capture('abnormal-list-search');
  await fillFields(page, { 'Search procedures': 'fuel leak' });
  await pressControls(page, /^Fuel leak, CAUTION/);
  await capture('abnormal-caution');
  await pressControls(page, 'Back', 'Recall off');
  await fillFields(page, { 'Search procedures': 'pull up' });
  await pressControls(page, /pull up.*WARNING/i, 'Reveal', 'Check');
  await capture('abnormal-recall');
};

export const captureAbnormalRun: Scenario = async (page, capture) => {
  await pressControls(page, 'Normal', /^Climb checklist/, 'Abnormal procedures');
  await capture('abnormal-list-from-run');
  await fillFields(page, { 'Search procedures': 'eng fire' });
  await pressControls(page, /^Engine fire in flight/);
  await capture('abnormal-warning');
  await pressCheck(page, 2);
  await capture('abnormal-in-progress');
  while (!(await getControl(page, /^Restart timer/).isVisible())) await pressCheck(page, 1);
  await capture('abnormal-timer');
  while (await getControl(page, 'Check').isVisible()) await pressCheck(page, 1);
  await capture('abnormal-condition');
  await pressControls(page, 'Run options', /^Glance mode/, 'Close');
  await capture('abnormal-glance-condition');
  await pressControls(page, 'Run options', /^Glance mode/, 'Close');
  await page.getByRole('radio').first().click();
  await capture('abnormal-branch');
  while (await getControl(page, /^(Check|Decide)$/).isVisible()) {
    if (await getControl(page, 'Check').isVisible()) await pressCheck(page, 1);
    else await page.locator('[role=radiogroup]:not(:has([aria-checked=true])) [role=radio]').first().click();
  }
  await capture('abnormal-complete');
};
