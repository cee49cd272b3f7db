import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '../../components/ScreenHeader';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useNoteDeletion } from '../../components/useNoteDeletion';
import { getContentRefKey } from '../../domain/content/contentRef';
import { formatNumber } from '../../domain/units/formatNumber';
import { getNoteLength, MAX_NOTE_LENGTH, normalizeNoteText } from '../../domain/userData/note';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext } from '../../state/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextInput } from '../../ui/TextInput';
import { SPACING } from '../../ui/tokens';

export function NoteEditorScreen({ route: { params } }: ScreenProps<'NoteEditor'>): ReactElement {
  const { contentRef, contentTitle, itemTitle } = params;
  const { actions, userDataStore } = useAppContext();
  const [storedText] = useState(
    () => userDataStore.getState().notes[getContentRefKey(contentRef)]?.text ?? '',
  );
  const [draft, setDraft] = useState(storedText);
  const text = normalizeNoteText(draft);
  const length = getNoteLength(text);
  const excessLength = length - MAX_NOTE_LENGTH;
  const { closeAfterWrite, discardDialog } = useDiscardGuard(text !== storedText);
  const { requestNoteDeletion, noteDeletionDialog } = useNoteDeletion();

  const footer = (
    <BottomBar>
      <View style={layout.row}>
        {storedText !== '' && (
          <Button
            label="Delete"
            icon="trash-2"
            variant="destructive"
            onPress={() => requestNoteDeletion(() => closeAfterWrite(actions.deleteNote(contentRef)))}
            style={layout.fill}
          />
        )}
        <Button
          label="Save"
          icon="check"
          disabled={length === 0 || excessLength > 0}
          onPress={() => closeAfterWrite(actions.saveNote({ ...params, text }))}
          style={layout.fill}
        />
      </View>
    </BottomBar>
  );

  return (
    <Screen
      avoidsKeyboard
      header={
        <ScreenHeader
          title={itemTitle ?? contentTitle}
          breadcrumb={itemTitle ? `Note · ${contentTitle}` : 'Note'}
        />
      }
      footer={footer}
    >
      <View style={[layout.column, styles.body]}>
        {/* No maxLength: it would cut pasted text without telling the user. */}
        <TextInput
          aria-label="Note"
          placeholder="Your operator’s wording, a simulator quirk, a memory aid…"
          multiline
          autoFocus={storedText === ''}
          value={draft}
          onChangeText={setDraft}
          isInvalid={excessLength > 0}
          style={layout.fill}
        />
        {excessLength > 0 ? (
          <Text variant="caption" color="warning" role="alert">
            {`A note holds ${formatNumber(MAX_NOTE_LENGTH)} characters. Remove ${formatNumber(excessLength)} to save.`}
          </Text>
        ) : (
          <Text variant="readoutSmall" color="textSecondary" style={styles.counter}>
            {`${length}/${MAX_NOTE_LENGTH}`}
          </Text>
        )}
      </View>
      {discardDialog}
      {noteDeletionDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  counter: { textAlign: 'right' },
});
