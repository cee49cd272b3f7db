import { screen } from '@testing-library/react-native';

import { COLORS } from '../../../src/ui/tokens';
import { launchAtHome, openNormal, press, relaunchApp, typeText } from '../../fixtures/appDriver';
import { openChecklistWith } from '../../fixtures/runDriver';

describe('Settings', () => {
  it.each(['1.75×', 'Challenge and wait', 'Dark', '130%', 'lb'])(
    'keeps %s across a restart',
    async (label) => {
      const app = await launchAtHome();
      await press('Settings', label);
      await relaunchApp(app);
      await press('Settings');
      expect(screen.getByLabelText(label)).toBeChecked();
    },
  );

  it('applies the theme at once', async () => {
    await launchAtHome();
    await press('Settings', 'Dark');
    expect(screen.getByText('Theme')).toHaveStyle({ color: COLORS.dark.text });
  });

  it('applies the text size at once', async () => {
    await launchAtHome();
    await press('Settings', '130%');
    expect(screen.getByText('Theme')).toHaveStyle({ fontSize: 20 });
  });

  it('reads aloud with the chosen voice', async () => {
    const { services } = await launchAtHome();
    await press('Settings', /^Voice/, /^Daniel/, 'Back', 'Back');
    await openNormal('Climb checklist');
    await press('Read aloud');
    expect(services.speech.utterances.map((utterance) => utterance.voiceId)).toEqual([
      'voice-gb',
      'voice-gb',
    ]);
  });

  it('links to the disclaimer', async () => {
    await launchAtHome();
    await press('Settings', /^Disclaimer/);
    expect(screen.getByText(/^This is not an approved checklist, QRH or FCOM/)).toBeOnTheScreen();
  });

  it('resets all progress and keeps bookmarks and notes', async () => {
    const { database } = await openChecklistWith();
    await press('Check', 'Bookmark', 'Add note on Alpha');
    await typeText('Note', 'Keep');
    await press('Save', 'Back', 'Back', 'Settings', /^Reset all progress/, 'Reset all');
    const rowCounts = ['checklistRuns', 'bookmarks', 'notes'].map(
      (table) => database.query(`SELECT * FROM ${table}`).length,
    );
    expect(rowCounts).toEqual([0, 1, 1]);
  });
});
