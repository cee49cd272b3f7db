import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenReaderFocus } from './ScreenReaderFocus';
import { getContentTitle } from '../../content/getContentTitle';
import { parseContentLink } from '../../domain/content/contentRef';
import { useAppContext, useResolvedContent } from '../../state/hooks';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { CONTENT_KIND_LABELS } from '../contentKindLabels';
import { GlossaryText } from '../glossary/GlossaryText';
import { RelatedLimitChart } from '../limits/RelatedLimitChart';
import { useOpenContent } from '../useOpenContent';

interface FeedbackProps {
  /** Undefined for an answer that the user grades. */
  isCorrect?: boolean;
  /** With its limit references. */
  explanation?: string;
  /** The content that teaches the answer, as `parseContentLink` reads it. */
  link: string;
  /** Shown above the explanation. */
  children?: ReactNode;
}

function Verdict({ isCorrect }: { isCorrect: boolean }): ReactElement {
  const text = isCorrect ? 'Correct' : 'Not quite';
  return (
    <ScreenReaderFocus label={text}>
      <Text variant="heading" color={isCorrect ? 'success' : 'warning'}>
        {text}
      </Text>
    </ScreenReaderFocus>
  );
}

export function Feedback({ isCorrect, explanation = '', link, children }: FeedbackProps): ReactElement {
  const { content } = useAppContext();
  const openContent = useOpenContent();
  const explanationText = useResolvedContent(explanation);
  const contentRef = parseContentLink(link);
  if (!contentRef) throw new Error(`Invalid link "${link}"`);
  const linkLabel = `Read: ${getContentTitle(content, contentRef)}`;

  return (
    <Card style={styles.card}>
      {isCorrect !== undefined && <Verdict isCorrect={isCorrect} />}
      {children}
      {explanationText !== '' && <GlossaryText>{explanationText}</GlossaryText>}
      {contentRef.kind === 'limit' && contentRef.itemId && <RelatedLimitChart limitId={contentRef.itemId} />}
      <Touchable
        role="link"
        aria-label={linkLabel}
        onPress={() => openContent(contentRef)}
        style={styles.link}
      >
        <Icon name={CONTENT_KIND_LABELS[contentRef.kind].icon} size={18} color="accent" />
        <Text variant="control" color="accent" style={layout.shrink}>
          {linkLabel}
        </Text>
        <Icon name="chevron-right" size={16} color="accent" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  link: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
