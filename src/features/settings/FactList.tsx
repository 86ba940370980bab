import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';

import { Icon, type IconName, ListCard, ListRow, Section, spacing } from '@/design-system';

export interface Fact {
  icon: IconName;
  title: string;
  text: string;
  url?: string;
}

/** A titled card of short explanations. */
export function FactList({ title, facts }: { title: string; facts: Fact[] }): ReactNode {
  return (
    <Section title={title}>
      <ListCard>
        {facts.map(({ icon, title, text, url }) => (
          <ListRow
            key={title}
            leading={
              <View style={styles.icon}>
                <Icon name={icon} color="link" />
              </View>
            }
            title={title}
            titleVariant="label"
            subtitle={text}
            trailing={url ? <Icon name="open-in-new" size={18} /> : undefined}
            onPress={url ? () => void Linking.openURL(url) : undefined}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  icon: { alignSelf: 'flex-start', paddingTop: spacing.md },
});
