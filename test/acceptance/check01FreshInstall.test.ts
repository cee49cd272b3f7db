import { screen } from '@testing-library/react-native';

import { contentManifest } from '../../src/content/manifest.generated';
import { launchApp, launchAtHome, press, relaunchApp } from '../fixtures/appDriver';

describe('acceptance check 1: fresh install, offline', () => {
  it('shows only the disclaimer before it is accepted', async () => {
    await launchApp();
    expect(screen.getByText('For study and simulator use only')).toBeOnTheScreen();
    expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
      'Accept',
    ]);
  });

  it.each([
    ['Normal', 'Normal procedures'],
    ['Abnormal', 'Abnormal'],
    ['Approaches', 'Approaches'],
    ['FMGC/MCDU', 'FMGC/MCDU'],
    ['Instruments', 'Instruments'],
    ['Flow practice', 'Flow practice'],
    ['Flight data', 'Flight data'],
    ['Bookmarks', 'Nothing saved yet'],
    ['Settings', 'Settings'],
  ])('opens %s from Home without a network request', async (tileLabel, heading) => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    await launchAtHome();
    await press(tileLabel);
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it('opens Home directly on the next launch', async () => {
    await relaunchApp(await launchAtHome());
    expect(screen.getByLabelText(/^START: Cockpit preparation/)).toBeOnTheScreen();
  });

  it('shows the disclaimer again after the content version changes', async () => {
    const app = await launchAtHome();
    await relaunchApp(app, { ...contentManifest, contentVersion: contentManifest.contentVersion + 1 });
    expect(screen.getByLabelText('Accept')).toBeOnTheScreen();
  });
});
