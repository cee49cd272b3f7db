import { screen } from '@testing-library/react-native';

import { contentManifest } from '../../src/content/manifest.generated';
import { launchApp, launchAtHome, openNormal, press } from '../fixtures/appDriver';
import { createTestDatabase } from '../fixtures/testDatabase';

describe('startup', () => {
  it('loads no procedure body and no limit for Home', async () => {
    const load = jest.fn();
    const procedureLoaders = Object.fromEntries(
      Object.keys(contentManifest.procedureLoaders).map((id) => [id, load]),
    );
    await launchAtHome({ manifest: { ...contentManifest, procedureLoaders, loadLimitTopics: load } });
    expect(screen.getByLabelText(/^START/)).toBeOnTheScreen();
    expect(load).not.toHaveBeenCalled();
  });

  it('recovers with Try again after the database fails to open', async () => {
    const database = createTestDatabase();
    database.failNextStatement(/user_version/);
    const { services } = await launchApp({ database });
    expect(services.display.hideSplashScreen).toHaveBeenCalled();
    await press('Try again');
    expect(screen.getByLabelText('Accept')).toBeOnTheScreen();
  });

  it('explains a database from a newer version', async () => {
    const database = createTestDatabase();
    database.query('PRAGMA user_version = 999');
    await launchApp({ database });
    expect(screen.getByText(/newer version of this app/)).toBeOnTheScreen();
  });
});

describe('a screen that throws', () => {
  it('offers a way back to Home', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    await launchAtHome({ manifest: { ...contentManifest, procedureLoaders: {} } });
    await openNormal('Climb checklist');
    await press('Back to Home');
    expect(screen.getByLabelText(/^START/)).toBeOnTheScreen();
  });
});
