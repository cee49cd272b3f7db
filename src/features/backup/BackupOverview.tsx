import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StoredCounts } from './StoredCounts';
import { InfoSections, type InfoSection } from '../../components/InfoSections';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useStorageProblem } from '../../state/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { layout } from '../../ui/layout';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';

const SECTIONS: InfoSection[] = [
  {
    icon: 'share',
    title: 'One file, kept where you choose',
    text: 'Your data is on this device only, so save a backup before you change phones. The file is not encrypted, and does not carry Pro.',
  },
  {
    icon: 'merge',
    title: 'Restoring merges',
    text: 'You see what will change first. Newer notes and progress on this device stay as they are.',
  },
];

export function BackupOverview({
  onSave,
  onRestore,
}: {
  onSave: () => void;
  onRestore: () => void;
}): ReactElement {
  const hasStorageProblem = useStorageProblem() !== null;
  const footer = (
    <BottomBar>
      <View style={layout.row}>
        <Button
          label="Restore"
          icon="folder-open"
          variant="secondary"
          disabled={hasStorageProblem}
          onPress={onRestore}
          style={layout.fill}
        />
        <Button label="Save backup" icon="share" onPress={onSave} style={{ flex: 1.4 }} />
      </View>
    </BottomBar>
  );
  return (
    <Screen header={<ScreenHeader title="Backup" breadcrumb="Settings" />} footer={footer}>
      <ScreenScrollView>
        {hasStorageProblem && (
          <Callout
            icon="save-off"
            title="Restore is off"
            text="Changes are not being saved. A backup made now holds only what is counted below."
            color="warning"
            fill="warningTint"
          />
        )}
        <SectionTitle title="On this device" />
        <StoredCounts />
        <SectionTitle title="How it works" />
        <InfoSections sections={SECTIONS} />
      </ScreenScrollView>
    </Screen>
  );
}
