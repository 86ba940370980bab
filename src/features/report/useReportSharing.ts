import { useNavigation } from 'expo-router';

import { useExclusiveMutation } from '@/hooks/useExclusiveMutation';
import { useDiary } from '@/providers/DiaryProvider';
import { useServices } from '@/providers/ServicesContext';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import type { Report } from './report';
import { MIME_TYPES, REPORT_FORMATS, type ReportFormat, writeReportFile } from './reportFiles';
import { buildMailText } from './reportSummary';

/** Every file by email, or one file through the system's share sheet. */
export type ShareAction = 'email' | ReportFormat;

interface ShareRequest {
  report: Report;
  action: ShareAction;
}

interface ReportSharing {
  shareReport: (request: ShareRequest) => void;
  pendingAction: ShareAction | null;
}

export function useReportSharing(onMailUnavailable: () => void): ReportSharing {
  const services = useServices();
  const { documents, showDialog } = services;
  const { userId } = useDiary();
  const navigation = useNavigation();

  async function emailFiles(report: Report): Promise<void> {
    if (!(await documents.isMailAvailable())) return onMailUnavailable();
    const attachmentUris: string[] = [];
    for (const format of REPORT_FORMATS) {
      attachmentUris.push(await writeReportFile(services, userId, report, format));
    }
    if (navigation.isFocused()) {
      await documents.composeMail({ ...buildMailText(report), attachmentUris });
    }
  }

  async function saveFile(report: Report, format: ReportFormat): Promise<void> {
    const uri = await writeReportFile(services, userId, report, format);
    if (navigation.isFocused()) await documents.shareFile(uri, MIME_TYPES[format]);
  }

  // The mail composer and the share sheet reject a second call while they are open.
  const mutation = useExclusiveMutation({
    async mutationFn({ report, action }: ShareRequest) {
      // Lets the spinner render before building the files blocks the JavaScript thread.
      await yieldToEventLoop();
      await (action === 'email' ? emailFiles(report) : saveFile(report, action));
    },
    onError: () =>
      showDialog(
        'Could not share the report',
        'Check that your phone has free space, then try again or save one file at a time.',
      ),
  });

  return {
    pendingAction: mutation.isPending ? mutation.variables.action : null,
    shareReport: mutation.mutate,
  };
}
