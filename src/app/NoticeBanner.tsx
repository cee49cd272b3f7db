import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { Notice } from '../state/createNoticeStore';
import { useAppContext } from '../state/hooks';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { createStylesHook } from '../ui/theme';
import { RADIUS, SPACING } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';

const NOTICE_TEXTS: Record<Notice, { title: string; message: string }> = {
  saveFailed: {
    title: 'Not saved',
    message: 'Your last change could not be stored. Check the phone’s free storage and try again.',
  },
  speechFailed: {
    title: 'Read aloud stopped',
    message: 'The voice did not respond. Try again, or choose another voice in Settings.',
  },
};

function Banner({ notice, onDismiss }: { notice: Notice; onDismiss: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, message } = NOTICE_TEXTS[notice];

  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={[layout.column, styles.container, { top: insets.top + SPACING.sm }]}>
      <View style={styles.banner}>
        <View accessible role="alert" style={styles.texts}>
          <View style={layout.row}>
            <Icon name="circle-x" size={18} color="warning" />
            <Text variant="control" color="warning">
              {title}
            </Text>
          </View>
          <Text variant="caption">{message}</Text>
        </View>
        <IconButton icon="x" label="Dismiss" onPress={onDismiss} />
      </View>
    </View>
  );
}

export function NoticeBanner(): ReactElement | null {
  const { notice, setNotice } = useStore(useAppContext().noticeStore);
  return notice && <Banner notice={notice} onDismiss={() => setNotice(null)} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { position: 'absolute', paddingHorizontal: SPACING.sm },
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.warningTint,
    boxShadow: '0 8px 24px #00000066',
  },
  texts: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md },
}));
