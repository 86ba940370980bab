import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  type IconName,
  IconTile,
  MIN_TOUCH_SIZE,
  spacing,
  Text,
  useAnnouncement,
  useColors,
} from '@/design-system';
import { CameraPanel } from '@/features/camera/CameraPanel';

interface StatusPanelProps {
  icon: IconName | 'spinner';
  title: string;
  message: string;
  overlay?: ReactNode;
  /** The buttons. */
  children: ReactNode;
}

export function StatusPanel({
  icon,
  title,
  message,
  overlay,
  children,
}: StatusPanelProps): ReactNode {
  const colors = useColors();
  useAnnouncement(`${title}. ${message}`);
  return (
    <CameraPanel overlay={overlay} footer={children}>
      <View style={styles.status}>
        {icon === 'spinner' ? (
          <ActivityIndicator color={colors.link} style={styles.spinner} />
        ) : (
          <IconTile icon={icon} tone="warning" />
        )}
        <View style={styles.text}>
          <Text role="heading" variant="titleSmall">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </View>
      </View>
    </CameraPanel>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', gap: spacing.md, padding: spacing.xs },
  spinner: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  text: { flex: 1, marginTop: -spacing.xs },
});
