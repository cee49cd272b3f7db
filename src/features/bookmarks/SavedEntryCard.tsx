import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CONTENT_KIND_LABELS } from '../../components/contentKindLabels';
import { DraftChip } from '../../components/DraftChip';
import { SeverityChip } from '../../components/SeverityChip';
import { useOpenContent } from '../../components/useOpenContent';
import type { Bookmark, Note, NoteDraft } from '../../domain/userData/userData';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppContext } from '../../state/hooks';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export type SavedEntry = Bookmark | Note | NoteDraft;

interface SavedEntryCardProps {
  entry: SavedEntry;
  isDraft: boolean;
  onDelete: () => void;
}

export function SavedEntryCard({ entry, isDraft, onDelete }: SavedEntryCardProps): ReactElement {
  const styles = useStyles();
  const { content } = useAppContext();
  const navigation = useAppNavigation();
  const openContent = useOpenContent();
  const { contentRef, contentTitle } = entry;
  const note = 'text' in entry ? entry : undefined;
  const itemTitle = note?.itemTitle ?? null;
  const title = itemTitle ?? contentTitle;
  const summary = contentRef.kind === 'abnormal' ? content.findSummary(contentRef.id) : undefined;
  const isAvailable = content.hasContent(contentRef);

  const editNote = (): void => navigation.navigate('NoteEditor', { contentRef, contentTitle, itemTitle });

  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={`Open ${title}`}
          onPress={isAvailable ? () => openContent(contentRef) : editNote}
          style={styles.titles}
        >
          <Text variant="bodyStrong">{title}</Text>
          {itemTitle && (
            <Text variant="caption" color="textSecondary">
              {contentTitle}
            </Text>
          )}
          {isDraft && (
            <View style={layout.row}>
              <DraftChip />
            </View>
          )}
          {!isAvailable && (
            <View style={layout.row}>
              <Chip icon="archive" label="No longer in the guide" />
            </View>
          )}
          {!itemTitle && isAvailable && (
            <View style={layout.row}>
              {summary?.type === 'abnormal' ? (
                <SeverityChip tag={summary.tag} />
              ) : (
                <Chip {...CONTENT_KIND_LABELS[contentRef.kind]} />
              )}
            </View>
          )}
        </Touchable>
        <IconButton
          icon="pencil"
          label={note ? `Edit note on ${title}` : `Write a note on ${title}`}
          color="textSecondary"
          onPress={editNote}
        />
        <IconButton
          icon="trash-2"
          label={note ? `Delete note on ${title}` : `Delete bookmark ${title}`}
          color="textSecondary"
          onPress={onDelete}
        />
      </View>
      {note && (
        <Text numberOfLines={6} style={styles.noteText}>
          {note.text}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: { marginBottom: SPACING.sm, borderRadius: RADIUS.lg, backgroundColor: colors.surface },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  titles: {
    flex: 1,
    minHeight: 56,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  noteText: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
