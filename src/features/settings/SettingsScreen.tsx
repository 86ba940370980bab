import Constants from 'expo-constants';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Footnote,
  Icon,
  type IconName,
  ListCard,
  ListRow,
  Screen,
  Section,
  spacing,
} from '@/design-system';
import { useConfirmSignOut } from '@/features/account/useConfirmSignOut';
import { useLastExportLabel } from '@/features/backup/useLastExportLabel';
import { useSession } from '@/providers/SessionProvider';

import { DeviceSettings } from './DeviceSettings';
import { DiarySettings } from './DiarySettings';

interface LinkRowProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  href: Href;
  color?: 'danger';
}

function LinkRow({ icon, href, color, ...labels }: LinkRowProps): ReactNode {
  return (
    <ListRow
      {...labels}
      titleColor={color}
      leading={<Icon name={icon} color={color} />}
      hasChevron
      onPress={() => router.navigate(href)}
    />
  );
}

export function SettingsScreen(): ReactNode {
  const { session } = useSession();
  const lastExportLabel = useLastExportLabel();
  const confirmSignOut = useConfirmSignOut();

  return (
    <Screen title="Settings">
      <View style={styles.sections}>
        <DiarySettings />
        <DeviceSettings />
        <Section title="Your data">
          <ListCard>
            <LinkRow
              icon="export-variant"
              title="Export all data"
              subtitle={lastExportLabel}
              href="/settings/export"
            />
            <LinkRow
              icon="backup-restore"
              title="Restore from an export"
              href="/settings/restore"
            />
            <LinkRow
              icon="trash-can-outline"
              title="Delete all data"
              color="danger"
              href="/settings/delete-data"
            />
          </ListCard>
          <Footnote>
            Your diary is stored on this phone, and the server has no copy. An export keeps it safe
            if the phone is lost.
          </Footnote>
        </Section>
        <Section title="About">
          <ListCard>
            <LinkRow
              icon="lightbulb-outline"
              title="Estimates and privacy"
              href="/settings/estimates"
            />
            <LinkRow icon="scale-balance" title="Disclaimer" href="/settings/disclaimer" />
            <ListRow
              leading={<Icon name="information-outline" />}
              title="Version"
              value={Constants.expoConfig?.version ?? '–'}
            />
          </ListCard>
        </Section>
        <Section title="Account">
          <ListCard>
            <ListRow
              leading={<Icon name="account-outline" />}
              title="Signed in as"
              subtitle={session?.email}
            />
            <LinkRow icon="lock-outline" title="Change password" href="/settings/password" />
            <ListRow leading={<Icon name="logout" />} title="Sign out" onPress={confirmSignOut} />
            <LinkRow
              icon="account-remove-outline"
              title="Delete account"
              color="danger"
              href="/settings/delete-account"
            />
          </ListCard>
        </Section>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.xxl } });
