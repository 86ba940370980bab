import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { ColorSchemeContext, createThemedStyles, Footer, radius, spacing } from '@/design-system';

/** The space kept visible under a focused field, for its error. */
const SPACE_BELOW_FIELD = 48;

interface CameraPanelProps {
  /** Fills the space above the panel, in the dark theme. */
  overlay?: ReactNode;
  /** Stays above the home indicator and the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

/** The content of a `CameraScreen`: a panel at the bottom edge that scrolls when it must. */
export function CameraPanel({ overlay, footer, children }: CameraPanelProps): ReactNode {
  const styles = useStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={footerHeight + SPACE_BELOW_FIELD}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}
      >
        <ColorSchemeContext value="dark">
          <View style={styles.fill}>{overlay}</View>
        </ColorSchemeContext>
        <View style={styles.panel}>{children}</View>
      </KeyboardAwareScrollView>
      <Footer onHeightChange={setFooterHeight}>{footer}</Footer>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flexGrow: 1 },
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xl,
    paddingBottom: spacing.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
}));
