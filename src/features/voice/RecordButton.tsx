import { type ReactNode, useRef, useState } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createThemedStyles, Icon, radius, spacing, spring, Text } from '@/design-system';

/** A shorter press is a tap, which leaves the recording running. */
const MIN_HOLD_MS = 350;
/** How far a finger may drift from the button without ending the hold. */
const PRESS_RETENTION_OFFSET = 200;
const HALO_SIZE = 136;
const BUTTON_SIZE = 104;

interface RecordButtonProps {
  isRecording: boolean;
  isDisabled: boolean;
  onStart: () => void;
  onStop: () => void;
}

/** Records while it is held, or from one tap to the next. */
export function RecordButton({
  isRecording,
  isDisabled,
  onStart,
  onStop,
}: RecordButtonProps): ReactNode {
  const styles = useStyles();
  const [isHeld, setIsHeld] = useState(false);
  // A ref, because a tap can end before the next render.
  const holdStartMsRef = useRef<number>(null);
  const haloStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isRecording ? 1 : 0.7, spring.slide) }],
  }));
  const label = isRecording ? 'Stop recording' : 'Record';
  const stopHint = isHeld ? 'Release to finish' : 'Tap to finish';

  function handlePressIn(): void {
    if (isRecording) return;
    holdStartMsRef.current = Date.now();
    setIsHeld(true);
    onStart();
  }

  function handlePressOut(): void {
    const holdStartMs = holdStartMsRef.current;
    if (holdStartMs === null || Date.now() - holdStartMs >= MIN_HOLD_MS) onStop();
    holdStartMsRef.current = null;
    setIsHeld(false);
  }

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'activate', label }]}
        onAccessibilityAction={isRecording ? onStop : onStart}
        disabled={isDisabled}
        pressRetentionOffset={PRESS_RETENTION_OFFSET}
        onPressIn={handlePressIn}
        onPressOut={handlePressOut}
        style={styles.touchArea}
      >
        <Animated.View style={[styles.halo, haloStyle]} />
        <View style={[styles.button, isDisabled && styles.disabled]}>
          <Icon name={isRecording && !isHeld ? 'stop' : 'microphone'} size={44} color="onPrimary" />
        </View>
      </Pressable>
      <Text variant="label" align="center">
        {isRecording ? stopHint : 'Hold to speak, or tap to start'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  touchArea: { padding: (HALO_SIZE - BUTTON_SIZE) / 2 },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.pill,
    backgroundColor: colors.selected,
  },
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  disabled: { backgroundColor: colors.primaryDisabled },
}));
