import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { createThemedStyles, Icon } from '@/design-system';

interface FoodTileProps {
  emoji: string | null;
  /** Covers the emoji once it has loaded. */
  imageUri?: string | null;
  size?: number;
  isOnCard?: boolean;
}

export function FoodTile({
  emoji,
  imageUri,
  size = 44,
  isOnCard = true,
}: FoodTileProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        isOnCard && styles.onCard,
        { width: size, height: size, borderRadius: size * 0.27 },
      ]}
    >
      {emoji ? (
        <Text allowFontScaling={false} style={[styles.emoji, { fontSize: size / 2 }]}>
          {emoji}
        </Text>
      ) : (
        <Icon name="silverware-fork-knife" size={size * 0.45} />
      )}
      {imageUri ? (
        <Image
          source={imageUri}
          recyclingKey={imageUri}
          cachePolicy="memory"
          testID="meal-photo"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  onCard: { backgroundColor: colors.background },
  // Android draws an emoji with the alpha of its text color, and the default color is translucent.
  emoji: { color: colors.text },
}));
