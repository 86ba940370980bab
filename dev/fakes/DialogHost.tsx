import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { create } from 'zustand';
import { Card, ColorSchemeContext, spacing, Text, TextButton } from '@/design-system';
import type { DialogButton, ShowDialog } from '@/services/device/types';

interface Dialog {
  title: string;
  message: string;
  buttons: DialogButton[];
}

const useDialogStore = create<{ dialog: Dialog | null }>(() => ({ dialog: null }));

function closeDialog(): void {
  useDialogStore.setState({ dialog: null });
}

/** Replaces `Alert.alert`, which renders nothing in the browser preview or in Jest. */
export const showFakeDialog: ShowDialog = (title, message, buttons = [{ text: 'OK' }]) => {
  useDialogStore.setState({ dialog: { title, message, buttons } });
};

/** Renders the dialog that `showFakeDialog` opened. */
export function DialogHost(): ReactNode {
  const { dialog } = useDialogStore();
  const colorScheme = useColorScheme() ?? 'light';
  useEffect(() => closeDialog, []);
  if (!dialog) return null;

  return (
    <ColorSchemeContext value={colorScheme}>
      <View
        role="alertdialog"
        aria-modal
        testID="dialog"
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <Card style={styles.dialog}>
          <Text variant="titleSmall">{dialog.title}</Text>
          <Text color="textSecondary">{dialog.message}</Text>
          <View style={styles.buttons}>
            {dialog.buttons.map((button) => (
              <TextButton
                key={button.text}
                label={button.text}
                color={button.style === 'destructive' ? 'danger' : 'link'}
                onPress={() => {
                  closeDialog();
                  button.onPress?.();
                }}
              />
            ))}
          </View>
        </Card>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: 'rgba(0, 0, 0, 0.45)',
  },
  dialog: { width: '100%', maxWidth: 340, padding: spacing.xxl, paddingBottom: spacing.md },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
  },
});
