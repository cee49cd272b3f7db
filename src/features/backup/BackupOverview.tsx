import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PART_LABELS } from './backupTexts';
import { CountGrid } from './CountGrid';
import { InfoSections, type InfoSection } from '../../components/InfoSections';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDeferredData } from '../../components/useDeferredData';
import { useStorageProblem, useUserData } from '../../state/hooks';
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

function StoredCounts(): ReactElement {
  const data = useUserData((userData) => userData);
  const recordsByPart = [
    ['notes', data.notes],
    ['bookmarks', data.bookmarks],
    ['runs', data.runs],
    ['practiceResults', data.practiceResults],
    ['quizAttempts', useDeferredData('quiz')?.attempts],
    ['reviewCards', useDeferredData('review')?.cards],
  ] as const;
  return (
    <CountGrid
      cells={recordsByPart.map(([part, records]) => ({
        label: PART_LABELS[part].title,
        count: records && Object.keys(records).length,
      }))}
    />
  );
}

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
        <Button label="Save backup" icon="share" onPress={onSave} style={layout.fill} />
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
