import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoteStatus } from './NoteStatus';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import { useNoteDeletion } from '../../components/useNoteDeletion';
import { getContentRefKey } from '../../domain/content/contentRef';
import { getNoteLength, isDraftOf, MAX_NOTE_LENGTH, normalizeNoteText } from '../../domain/userData/note';
import type { NoteInput } from '../../domain/userData/updates';
import { useAppContext } from '../../state/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { TextInput } from '../../ui/TextInput';
import { SPACING } from '../../ui/tokens';
import { useConfirmation } from '../../ui/useConfirmation';

interface NoteEditorProps {
  subject: Omit<NoteInput, 'text'>;
  header: ReactNode;
  /** The stored draft. It differs from the input after a failed write. */
  draftText: string | undefined;
}

/** Stores a draft at each change, because a force-quit gives no warning. */
export function NoteEditor({ subject, header, draftText }: NoteEditorProps): ReactElement {
  const { contentRef } = subject;
  const { actions, userDataStore } = useAppContext();
  const [savedText] = useState(
    () => userDataStore.getState().notes[getContentRefKey(contentRef)]?.text ?? '',
  );
  const [input, setInput] = useState(draftText ?? savedText);
  const text = normalizeNoteText(input);
  const length = getNoteLength(text);
  const isTooLong = length > MAX_NOTE_LENGTH;
  const isDraft = isDraftOf(input, savedText);
  const { closeAfterWrite, discardDialog } = useDiscardGuard(isDraft && input !== draftText);
  const { requestNoteDeletion, noteDeletionDialog } = useNoteDeletion();
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  function changeInput(nextInput: string): void {
    setInput(nextInput);
    if (isDraftOf(nextInput, savedText)) void actions.saveNoteDraft({ ...subject, text: nextInput });
    else void actions.deleteNoteDraft(contentRef);
  }

  function requestDraftDiscard(): void {
    requestConfirmation({
      title: 'Discard this draft?',
      message: savedText === '' ? 'What you typed will be deleted.' : 'The note goes back to its saved text.',
      cancelLabel: 'Keep editing',
      confirmLabel: 'Discard draft',
      onConfirm: () => changeInput(savedText),
    });
  }

  const footer = (
    <BottomBar>
      <View style={layout.row}>
        {isDraft && (
          <Button
            label="Discard"
            icon="undo-2"
            variant="secondary"
            onPress={requestDraftDiscard}
            style={layout.fill}
          />
        )}
        {!isDraft && savedText !== '' && (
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
          disabled={length === 0 || isTooLong}
          onPress={() => closeAfterWrite(actions.saveNote({ ...subject, text }))}
          style={layout.fill}
        />
      </View>
    </BottomBar>
  );

  return (
    <Screen avoidsKeyboard header={header} footer={footer}>
      <View style={[layout.column, styles.body]}>
        {/* No maxLength: it would cut pasted text without telling the user. */}
        <TextInput
          aria-label="Note"
          placeholder="Your operator’s wording, a simulator quirk, a memory aid…"
          multiline
          autoFocus={savedText === ''}
          value={input}
          onChangeText={changeInput}
          isInvalid={isTooLong}
          style={layout.fill}
        />
        <NoteStatus length={length} isDraft={isDraft} />
      </View>
      {discardDialog}
      {noteDeletionDialog}
      {confirmationDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.sm, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
