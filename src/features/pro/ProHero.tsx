import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Text } from 'react-native-svg';

import { GamepadDrawing } from './GamepadDrawing';
import { Card } from '../../ui/Card';
import { useTheme } from '../../ui/theme';
import { FONTS } from '../../ui/tokens';

const POSE = { leftStickX: -0.7, leftTrigger: 0.2, rightTrigger: 0.2, a: 1 };

/** A leader line runs from `partX` to `edgeX`, and its text stands on the outer end. */
const CALLOUTS = [
  { text: 'Brakes', y: 22, partX: 69, edgeX: -42 },
  { text: 'Thrust', y: 22, partX: 251, edgeX: 362 },
  { text: 'Tiller', y: 96, partX: 64, edgeX: -42 },
  { text: 'Check', y: 116, partX: 249, edgeX: 362 },
];

export const ProHero = memo(function ProHero(): ReactElement {
  const { colors, isLandscape } = useTheme();
  return (
    <Card style={isLandscape && styles.sideCard}>
      <GamepadDrawing
        label="A game controller: the left stick is the tiller, the triggers are the brakes and thrust, and A checks an item"
        state={POSE}
        isConnected
        style={styles.drawing}
      >
        {CALLOUTS.map(({ text, y, partX, edgeX }) => (
          <Fragment key={text}>
            <Path d={`M${partX} ${y} H${edgeX}`} stroke={colors.accent} />
            <Text
              x={edgeX}
              y={y - 7}
              fill={colors.accent}
              fontFamily={FONTS.semibold}
              fontSize={16}
              textAnchor={edgeX < partX ? 'start' : 'end'}
            >
              {text}
            </Text>
          </Fragment>
        ))}
      </GamepadDrawing>
    </Card>
  );
});

const styles = StyleSheet.create({
  sideCard: { flex: 1, justifyContent: 'center' },
  drawing: { width: '100%', maxWidth: 520, aspectRatio: 408 / 212, alignSelf: 'center' },
});
