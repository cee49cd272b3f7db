import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Source } from '../../domain/content/manifest';
import { Card } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';

/** The sources that a table's rows cite by number. */
export function SourceList({ sources }: { sources: Source[] }): ReactElement {
  return (
    <>
      <SectionTitle title="Sources" />
      <Card>
        {sources.map(({ id, title, location }, index) => (
          <View key={id} accessible>
            <Text variant="caption">{`[${index + 1}] ${title}`}</Text>
            <Text variant="caption" color="textSecondary">
              {location}
            </Text>
          </View>
        ))}
      </Card>
      <Text variant="caption" color="textSecondary">
        For study and simulator use. Limits vary with each aircraft’s modifications, and its own manuals
        govern.
      </Text>
    </>
  );
}
