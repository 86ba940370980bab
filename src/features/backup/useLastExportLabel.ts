import { formatRelativeDay } from '@/domain/dates';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useProfile } from '@/hooks/useProfile';

export function useLastExportLabel(): string {
  const { lastExportedAt } = useProfile();
  const now = useCurrentTime();
  return lastExportedAt
    ? `Last export: ${formatRelativeDay(lastExportedAt, now)}`
    : 'Not exported yet';
}
