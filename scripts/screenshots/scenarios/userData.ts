import { fillFields, getControl, pressCheck, pressControls, simulateFailure } from '../../preview/appPage';
import type { Scenario } from '../scenario';

export const captureFlightData: Scenario = async (page, capture) => {
  await pressControls(page, 'Flight data');
  await capture('flight-data-empty');
  await fillFields(page, { V1: '1420', VR: '144', V2: '140', 'Fuel on board': '620' });
  await pressControls(page, 'Save');
  await capture('flight-data-errors');
  await fillFields(page, { V1: '142', V2: '148', FLEX: '55', 'Fuel on board': '6,2', 'Pitch trim': '0,5' });
  await pressControls(page, '1+F');
  await fillFields(page, {
    'Takeoff runway': '27l',
    'Departure QNH': '1013',
    'Arrival QNH': '29.92',
    Minimums: '420',
  });
  await capture('flight-data-filled');
  await pressControls(page, 'Save');
  await capture('home-flight-data');
  await pressControls(page, 'Normal', /^Before start checklist/);
  await pressCheck(page, 5);
  await capture('checklist-flight-data');
  await pressControls(page, 'Run options', /^Glance mode/, 'Close');
  await capture('checklist-glance-flight-data');
};

export const captureNotes: Scenario = async (page, capture) => {
  await pressControls(page, 'Bookmarks');
  await capture('bookmarks-empty');
  await pressControls(page, 'Open the checklists', /^Before start checklist/, 'Bookmark');
  await pressCheck(page, 3);
  await pressControls(page, 'Add note on ADIRS');
  await capture('note-empty');
  await fillFields(page, { Note: 'Alignment takes about ten minutes. '.repeat(60) });
  await capture('note-too-long');
  await pressControls(page, 'Discard');
  await capture('note-discard-dialog');
  await pressControls(page, 'Keep editing');
  await fillFields(page, {
    Note: 'Start the alignment before the walkaround, and check the position on the MCDU.',
  });
  await capture('note-draft');
  await pressControls(page, 'Save');
  await capture('checklist-with-note');
  await pressControls(page, /^Add note on/);
  await fillFields(page, { Note: 'Ask the instructor whether' });
  await pressControls(page, 'Back');
  await pressControls(page, 'Abnormal procedures');
  await fillFields(page, { 'Search procedures': 'RTO' });
  await pressControls(page, /^Rejected takeoff/, 'Bookmark', 'Back', 'Back', 'Back');
  await capture('bookmarks');
  await pressControls(page, 'Edit note on ADIRS');
  await capture('note-saved');
  await pressControls(page, 'Delete');
  await capture('note-delete-dialog');
};

export const captureSettings: Scenario = async (page, capture) => {
  await pressControls(page, 'Settings');
  await capture('settings');
  await pressControls(page, /^Voice/);
  await capture('voice');
  await pressControls(page, 'Back', /^Disclaimer/);
  await capture('disclaimer');
  await pressControls(page, 'Back');
  await capture('settings-end');
  await pressControls(page, /^Reset all progress/);
  await capture('settings-reset-dialog');
};

export const captureFailures: Scenario = async (page, capture) => {
  await simulateFailure(page, 'hasNoVoices');
  await pressControls(page, 'Settings');
  await page.getByText(/^Text-to-speech unavailable/).waitFor();
  await capture('settings-no-speech');
  await pressControls(page, 'Back', 'Normal', /^After start checklist/);
  await capture('checklist-no-speech');
  await simulateFailure(page, 'isDatabaseBroken');
  await pressCheck(page, 1);
  await capture('save-failed');
  await page.reload();
  await getControl(page, 'Try again').waitFor();
  await capture('startup-error');
};
