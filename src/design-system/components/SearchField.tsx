import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_NAME_LENGTH } from '@/domain/limits';

import { createThemedStyles } from '../theme/createThemedStyles';
import { radius, spacing } from '../tokens/layout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

interface SearchFieldProps {
  /** The placeholder, which screen readers also read. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Icon name="magnify" size={20} />
      <Input
        {...props}
        role="searchbox"
        placeholder={props.label}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => props.onChangeText('')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  input: { flex: 1, paddingHorizontal: spacing.md },
}));
