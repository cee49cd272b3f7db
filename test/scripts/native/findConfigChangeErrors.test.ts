import { parseAndroidManifest } from '../../../scripts/native/androidXml';
import { findConfigChangeErrors } from '../../../scripts/native/checks/findConfigChangeErrors';

async function findErrors(configChanges) {
  const activity = `<activity android:name=".MainActivity" android:configChanges="${configChanges}"/>`;
  return findConfigChangeErrors(
    await parseAndroidManifest(`<manifest><application>${activity}</application></manifest>`),
  );
}

describe('findConfigChangeErrors', () => {
  it('accepts an activity that handles the keyboard and navigation changes', async () => {
    expect(await findErrors('keyboard|keyboardHidden|orientation|navigation')).toEqual([]);
  });

  it('reports a missing change', async () => {
    expect(await findErrors('keyboard|keyboardHidden')).toEqual([
      `MainActivity's android:configChanges lacks "navigation"`,
    ]);
  });
});
