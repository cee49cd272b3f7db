import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PART_LABELS } from './backupTexts';
import { CountFigure } from './CountFigure';
import type { RestorePreviewStep } from './useBackupFlow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { getTotalCounts, type BackupPart } from '../../domain/backup/mergeBackup';
import type { MergeCounts } from '../../domain/backup/mergeRecords';
import { formatDay, getCalendarDay } from '../../domain/units/calendarDay';
import { formatNumber } from '../../domain/units/formatNumber';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Callout } from '../../ui/Callout';
import { Card, ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

const PARTS = Object.keys(PART_LABELS) as BackupPart[];

/** Returns "3 added · 1 kept", or an empty string for a part that the backup lacks. */
function formatCounts(counts: MergeCounts): string {
  return Object.entries(counts)
    .filter(([, count]) => count > 0)
    .map(([outcome, count]) => `${formatNumber(count)}\u00A0${outcome}`)
    .join(' · ');
}

function PartRow({ part, counts }: { part: BackupPart; counts: MergeCounts }): ReactElement {
  const { title, icon } = PART_LABELS[part];
  const isChanged = counts.added + counts.updated > 0;
  return (
    <View accessible aria-label={`${title}: ${formatCounts(counts)}`} style={styles.row}>
      <Icon name={icon} size={20} color={isChanged ? 'accent' : 'textSecondary'} />
      <View style={[layout.wrappingRow, styles.texts]}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color={isChanged ? 'text' : 'textSecondary'}>
          {formatCounts(counts)}
        </Text>
      </View>
    </View>
  );
}

interface RestorePreviewProps {
  preview: RestorePreviewStep;
  onRestore: () => void;
  onClose: () => void;
}

export function RestorePreview({ preview, onRestore, onClose }: RestorePreviewProps): ReactElement {
  const { fileName, backup, summary } = preview;
  const { added, updated, kept } = getTotalCounts(summary);
  const hasChanges = added + updated > 0;
  const footer = (
    <BottomBar>
      {hasChanges ? (
        <View style={layout.row}>
          <Button label="Cancel" variant="secondary" onPress={onClose} style={layout.fill} />
          <Button label="Restore now" icon="check" onPress={onRestore} style={{ flex: 1.4 }} />
        </View>
      ) : (
        <Button label="Done" onPress={onClose} />
      )}
    </BottomBar>
  );

  return (
    <Screen header={<ScreenHeader title="Restore" breadcrumb="Backup" />} footer={footer}>
      <ScreenScrollView>
        <View accessible>
          <Text variant="bodyStrong">{`Saved ${formatDay(getCalendarDay(Date.parse(backup.createdAt)))}`}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {fileName}
          </Text>
        </View>
        {!hasChanges && (
          <Callout
            icon="circle-check"
            title="Nothing to restore"
            text="This device already has everything in the backup, or something newer."
            color="success"
            fill="successTint"
          />
        )}
        <Card style={layout.wrappingRow}>
          <CountFigure label="Added" count={added} color="success" style={styles.total} />
          <CountFigure label="Updated" count={updated} color="accent" style={styles.total} />
          <CountFigure label="Kept" count={kept} style={styles.total} />
        </Card>
        <ListCard>
          {PARTS.filter((part) => formatCounts(summary[part]) !== '').map((part) => (
            <PartRow key={part} part={part} counts={summary[part]} />
          ))}
        </ListCard>
        {hasChanges && (
          <Text variant="caption" color="textSecondary">
            Updated: the backup’s newer version replaces the one here. Kept: the one here stays. Whatever is
            only on this device stays too.
          </Text>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  total: { flexGrow: 1 },
  texts: { flex: 1, justifyContent: 'space-between', rowGap: 0 },
});
