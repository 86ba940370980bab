import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, spacing, Text } from '@/design-system';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/providers/ServicesContext';

import type { Report } from './report';
import { REPORT_FORMATS, type ReportFormat } from './reportFiles';
import { type ShareAction, useReportSharing } from './useReportSharing';

const FORMAT_LABELS: Record<ReportFormat, string> = { pdf: 'PDF', csv: 'CSV', txt: 'Text' };

/** `report` is null while there is nothing to share. */
export function ReportActions({ report }: { report: Report | null }): ReactNode {
  const { showDialog } = useServices();
  const playHaptic = useHaptics();
  const [isSavingFiles, setIsSavingFiles] = useState(false);
  const { shareReport, pendingAction } = useReportSharing(() =>
    showDialog(
      'No mail account',
      'The phone’s mail app is not set up. You can save the files, or send them with another app.',
      [
        { text: 'Cancel', style: 'cancel' },
        { text: 'Save files', onPress: () => setIsSavingFiles(true) },
      ],
    ),
  );

  function runAction(action: ShareAction): void {
    if (!report) return;
    playHaptic('impact');
    shareReport({ report, action });
  }

  return (
    <>
      {isSavingFiles ? (
        <>
          <Text role="heading" variant="labelSmall" color="textSecondary" align="center">
            Save or send one file at a time
          </Text>
          <View style={styles.formats}>
            {REPORT_FORMATS.map((format) => (
              <View key={format} style={styles.format}>
                <Button
                  label={FORMAT_LABELS[format]}
                  variant={format === 'pdf' ? 'primary' : 'secondary'}
                  isDisabled={!report}
                  isLoading={pendingAction === format}
                  onPress={() => runAction(format)}
                />
              </View>
            ))}
          </View>
        </>
      ) : (
        <Button
          label="Email report"
          icon="email-outline"
          isDisabled={!report}
          isLoading={pendingAction === 'email'}
          onPress={() => runAction('email')}
        />
      )}
      <Button
        label={isSavingFiles ? 'Email instead' : 'Save files instead'}
        variant="text"
        isDisabled={!report || pendingAction !== null}
        onPress={() => setIsSavingFiles(!isSavingFiles)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  formats: { flexDirection: 'row', gap: spacing.sm },
  format: { flex: 1 },
});
