import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';

import { FindingList } from './FindingList';
import { CONTENT_KIND_LABELS } from '../../components/contentKindLabels';
import { useOpenContent } from '../../components/useOpenContent';
import { useOpenProcedure } from '../../components/useOpenProcedure';
import type { Assessment } from '../../domain/systems/systemModel';
import { useAppContext, useResolvedContent } from '../../state/hooks';
import { Card, ListCard } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useChangeAnnouncement } from '../../ui/useChangeAnnouncement';

const SEVERITY_STYLES = {
  normal: { icon: 'circle-check', color: 'success' },
  caution: { icon: 'circle-alert', color: 'caution' },
  warning: { icon: 'triangle-alert', color: 'warning' },
} as const;

const LAW_CHIPS = {
  normal: { label: 'NORMAL LAW', color: 'success', fill: 'successTint' },
  alternate: { label: 'ALTERNATE LAW, DIRECT WITH GEAR DOWN', color: 'caution', fill: 'cautionTint' },
} as const;

interface AssessmentSectionsProps {
  assessment: Assessment;
  articleId: string;
  assumptions: readonly string[];
}

function Summary({ assessment }: { assessment: Assessment }): ReactElement {
  const { severity, headline, controlLaw, supplies, losses, advice } = useResolvedContent(assessment);
  const { icon, color } = SEVERITY_STYLES[severity];
  useChangeAnnouncement(`${headline}. ${supplies.join(' ')}`);
  return (
    <Card>
      <View accessible style={layout.wrappingRow}>
        <View style={[layout.row, layout.shrink]}>
          <Icon name={icon} size={20} color={color} />
          <Text variant="heading" color={color} style={layout.shrink}>
            {headline}
          </Text>
        </View>
        {controlLaw && severity !== 'normal' && <Chip {...LAW_CHIPS[controlLaw]} />}
      </View>
      <FindingList
        title="Supply"
        icon="check"
        color="success"
        findings={supplies.map((text) => ({ text }))}
      />
      <FindingList
        title="Lost"
        icon="x"
        color="caution"
        findings={losses.map(({ title, items }) => ({ label: title, text: `${items.join(', ')}.` }))}
      />
      <FindingList
        title="What next"
        icon="arrow-right"
        color="accent"
        findings={advice.map((text) => ({ text }))}
      />
      {severity === 'normal' && (
        <Text variant="caption" color="textSecondary">
          Tap a shaded part of the page to fail it or switch it, or pick a scenario.
        </Text>
      )}
    </Card>
  );
}

function Links({ procedureIds, articleId }: { procedureIds: string[]; articleId: string }): ReactElement {
  const { content } = useAppContext();
  const openProcedure = useOpenProcedure();
  const openContent = useOpenContent();
  return (
    <ListCard>
      {procedureIds
        .flatMap((procedureId) => content.findSummary(procedureId) ?? [])
        .map(({ id, title }) => (
          <ListRow
            key={id}
            icon={CONTENT_KIND_LABELS.abnormal.icon}
            title={title}
            description="Abnormal procedure"
            onPress={() => openProcedure(id)}
          />
        ))}
      <ListRow
        icon={CONTENT_KIND_LABELS.article.icon}
        title="How the system works"
        description="Article"
        onPress={() => openContent({ kind: 'article', id: articleId, itemId: null })}
      />
    </ListCard>
  );
}

export const AssessmentSections = memo(function AssessmentSections({
  assessment,
  articleId,
  assumptions,
}: AssessmentSectionsProps): ReactElement {
  const isFullyMounted = useDeferredValue(true, false);
  return (
    <View style={[layout.column, { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md }]}>
      <Summary assessment={assessment} />
      {isFullyMounted && (
        <>
          <Links procedureIds={assessment.procedureIds} articleId={articleId} />
          <SectionTitle title="Assumptions" />
          {assumptions.map((assumption) => (
            <Text key={assumption} variant="caption" color="textSecondary">
              {assumption}
            </Text>
          ))}
        </>
      )}
    </View>
  );
});
