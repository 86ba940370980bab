import { type ReactNode, useState } from 'react';
import { Modal, Pressable, ScrollView } from 'react-native';
import { useStore } from 'zustand';
import {
  Button,
  Chip,
  ChipGroup,
  createThemedStyles,
  Icon,
  Notice,
  radius,
  Section,
  spacing,
  Text,
} from '@/design-system';
import type { Services } from '@/services/Services';

import { SCENARIO_OPTIONS, type Scenarios, type ScenarioStore } from '../fakes/scenarios';
import { signInWithTestLogin, TEST_LOGIN } from '../testLogin';

export function DevPanel({
  services,
  scenarios,
}: {
  services: Services;
  scenarios: ScenarioStore;
}): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [signInError, setSignInError] = useState<Error | null>(null);
  const selectedScenarios = useStore(scenarios);

  function signIn(withSampleDiary: boolean): void {
    signInWithTestLogin(services, { withSampleDiary }).catch(setSignInError);
  }

  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Open dev panel"
        testID="dev-panel-button"
        hitSlop={spacing.sm}
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <Icon name="wrench" size={11} color="onPrimary" />
      </Pressable>
    );
  }
  return (
    <Modal onRequestClose={() => setIsOpen(false)}>
      <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
        <Text variant="title">Dev panel</Text>
        {Object.entries(SCENARIO_OPTIONS).map(([name, options]) => (
          <Section key={name} title={name}>
            <ChipGroup>
              {options.map((option) => (
                <Chip
                  key={option}
                  label={option}
                  accessibilityLabel={`${name}: ${option}`}
                  isSelected={selectedScenarios[name as keyof Scenarios] === option}
                  onPress={() => scenarios.setState({ [name]: option })}
                />
              ))}
            </ChipGroup>
          </Section>
        ))}
        <Section title={`${TEST_LOGIN.email} / ${TEST_LOGIN.password}`}>
          <Button variant="secondary" label="Use the test login" onPress={() => signIn(false)} />
          <Button
            variant="secondary"
            label="Reset it to the sample diary"
            onPress={() => signIn(true)}
          />
        </Section>
        {signInError && <Notice tone="danger" message={signInError.message} />}
        <Button label="Close dev panel" onPress={() => setIsOpen(false)} />
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  handle: {
    position: 'absolute',
    top: '18%',
    right: 0,
    width: 14,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.field,
    borderBottomLeftRadius: radius.field,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  panel: { backgroundColor: colors.background },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: 64 },
}));
