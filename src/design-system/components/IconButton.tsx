import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { createThemedStyles } from '../theme/createThemedStyles';
import type { ColorName } from '../tokens/colors';
import { MIN_TOUCH_SIZE, radius } from '../tokens/layout';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isOutlined = false,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isOutlined && styles.outlined,
        isDisabled && styles.disabled,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={24} color={isDisabled ? 'textDisabled' : color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  disabled: { borderColor: colors.divider },
  pressed: { backgroundColor: colors.surfacePressed },
}));
