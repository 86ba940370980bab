import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, spacing, TextField } from '@/design-system';
import { descriptionFieldSchema, getFieldError } from '@/domain/fieldSchemas';
import { CameraPanel } from '@/features/camera/CameraPanel';
import { CameraScreen } from '@/features/camera/CameraScreen';

interface PhotoPreviewProps {
  uri: string;
  note: string;
  onChangeNote: (note: string) => void;
  onRetake: () => void;
  onSend: () => void;
}

export function PhotoPreview({
  uri,
  note,
  onChangeNote,
  onRetake,
  onSend,
}: PhotoPreviewProps): ReactNode {
  const noteError = getFieldError(descriptionFieldSchema, note);
  return (
    <CameraScreen>
      <CameraPanel
        overlay={
          <Image
            source={uri}
            accessible
            accessibilityLabel="Photo of the meal"
            contentFit="contain"
            cachePolicy="memory"
            style={styles.photo}
          />
        }
        footer={
          <View style={styles.buttons}>
            <View style={styles.button}>
              <Button variant="secondary" label="Retake" onPress={onRetake} />
            </View>
            <View style={styles.button}>
              <Button label="Send" isDisabled={noteError !== undefined} onPress={onSend} />
            </View>
          </View>
        }
      >
        <TextField
          label="Note (optional)"
          placeholder="For example, 150 g of rice"
          hint="Add amounts, or anything the photo hides."
          returnKeyType="done"
          value={note}
          onChangeText={onChangeNote}
          error={noteError}
        />
      </CameraPanel>
    </CameraScreen>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, minHeight: 160, marginBottom: spacing.lg },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});
