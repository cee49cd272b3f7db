import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getContentRefKey } from '../../../domain/content/contentRef';
import { getProcedureRef, getQualifiedTitle, type ItemStep } from '../../../domain/content/procedure';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useUserData } from '../../../state/hooks';
import { Icon } from '../../../ui/Icon';
import { IconBadge } from '../../../ui/IconBadge';
import { TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useRun } from '../runContext';

export const NoteButton = memo(function NoteButton({ item }: { item: ItemStep }): ReactElement {
  const { procedure } = useRun();
  const navigation = useAppNavigation();
  const contentRef = useMemo(() => getProcedureRef(procedure, item.id), [procedure, item]);
  const noteKey = getContentRefKey(contentRef);
  const hasNote = useUserData((data) => noteKey in data.notes);

  return (
    <Touchable
      aria-label={`${hasNote ? 'Edit' : 'Add'} note on ${item.challenge}`}
      onPress={() =>
        navigation.navigate('NoteEditor', {
          contentRef,
          contentTitle: getQualifiedTitle(procedure),
          itemTitle: item.challenge,
        })
      }
      style={styles.button}
    >
      {hasNote ? (
        <IconBadge icon="sticky-note" color="onFill" fill="accent" size={28} />
      ) : (
        <Icon name="sticky-note" size={18} color="textSecondary" />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET_SIZE,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
