import { Children, isValidElement, type ReactNode } from 'react';
import Animated, {
  FadeOutLeft,
  LayoutAnimationConfig,
  LinearTransition,
} from 'react-native-reanimated';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius } from '../tokens/layout';
import { durationMs } from '../tokens/motion';
import { ListCardCell } from './ListCard';

// Reanimated skips both when the system's reduced-motion setting is on.
const exitAnimation = FadeOutLeft.duration(durationMs.exit);
const layoutTransition = LinearTransition.duration(durationMs.transition);

/** A `ListCard` in which a removed row fades out and the others close up. */
export function AnimatedListCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    // skipExiting applies only when the whole card unmounts.
    <LayoutAnimationConfig skipExiting>
      <Animated.View layout={layoutTransition} style={styles.card}>
        {rows.map((row, index) => (
          <Animated.View key={row.key} exiting={exitAnimation} layout={layoutTransition}>
            <ListCardCell isFirst={index === 0} isLast={index === rows.length - 1}>
              {row}
            </ListCardCell>
          </Animated.View>
        ))}
      </Animated.View>
    </LayoutAnimationConfig>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface, overflow: 'hidden' },
}));
