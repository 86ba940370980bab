import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard, Notice, Section } from '@/design-system';
import type { Meal } from '@/domain/meal';
import { formatCount } from '@/domain/numbers';
import { getDraftRoute } from '@/features/meals/draftRoute';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsOnline } from '@/hooks/useIsOnline';

import { DraftRow } from './DraftRow';
import { useDrafts } from './useDrafts';

/** Offers to analyze the oldest of the drafts that need the server. */
function PendingDraftsNotice({ drafts }: { drafts: Meal[] }): ReactNode {
  const isOnline = useIsOnline();
  const pendingDrafts = drafts.filter((draft) => draft.pendingAnalysis ?? draft.audioUri);
  const oldestDraft = pendingDrafts.at(-1);
  if (!oldestDraft || isOnline === undefined) return null;

  return isOnline ? (
    <Notice
      tone="brand"
      icon="cloud-check-outline"
      message={`${formatCount(pendingDrafts.length, 'draft is', 'drafts are')} ready to analyse`}
      actions={[{ label: 'Analyse', onPress: () => router.navigate(getDraftRoute(oldestDraft)) }]}
    />
  ) : (
    <Notice tone="warning" icon="cloud-off-outline" message="Analyse when back online" />
  );
}

export function DraftList(): ReactNode {
  const now = useCurrentTime();
  const drafts = useDrafts(now);
  if (drafts.length === 0) return null;

  return (
    <Section title="Drafts" detail="Not in the total">
      <PendingDraftsNotice drafts={drafts} />
      <ListCard>
        {drafts.map((draft) => (
          <DraftRow key={draft.id} draft={draft} now={now} />
        ))}
      </ListCard>
    </Section>
  );
}
