import { screen } from '@testing-library/react-native';

import appConfig from '../../../app.json';
import { contentManifest } from '../../../src/content/manifest.generated';
import { launchAtHome, press } from '../../fixtures/appDriver';

async function openAbout() {
  await launchAtHome({ manifest: { ...contentManifest, contentVersion: 7 } });
  await press('Settings', /^About this app/);
}

describe('About', () => {
  it('shows the app version and the content version', async () => {
    await openAbout();
    expect(screen.getByText(`Version ${appConfig.expo.version}`)).toBeOnTheScreen();
    expect(screen.getByText('Content version 7')).toBeOnTheScreen();
  });

  it('says that no type-rated pilot has reviewed the content', async () => {
    await openAbout();
    expect(screen.getByText('Not reviewed by a type-rated pilot')).toBeOnTheScreen();
  });

  it('lists the sources', async () => {
    await openAbout();
    await press(/^Sources/);
    expect(screen.getByText(contentManifest.loadSources()[0].title)).toBeOnTheScreen();
  });

  it('shows the licence text of a font', async () => {
    await openAbout();
    await press(/^Licences/, /^@expo-google-fonts\/inter,/);
    expect(screen.getByText(/^SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});
