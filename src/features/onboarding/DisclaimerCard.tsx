import type { ReactNode } from 'react';

import { type IconName, IconTile, ListCard, ListRow } from '@/design-system';

const DISCLAIMER_POINTS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'scale-balance',
    title: 'Estimates can be wrong',
    text: 'They are indicative only. Always check them.',
  },
  { icon: 'needle-off', title: 'No medical advice', text: 'Farro never suggests an insulin dose.' },
  {
    icon: 'account-heart-outline',
    title: 'Ask your care team',
    text: 'Consult a health professional before any treatment decision.',
  },
];

export function DisclaimerCard(): ReactNode {
  return (
    <ListCard>
      {DISCLAIMER_POINTS.map(({ icon, title, text }) => (
        <ListRow
          key={title}
          leading={<IconTile icon={icon} />}
          title={title}
          titleVariant="label"
          subtitle={text}
        />
      ))}
    </ListCard>
  );
}
