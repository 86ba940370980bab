import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  FieldError,
  Icon,
  IconButton,
  Input,
  MIN_TOUCH_SIZE,
  spacing,
  Text,
  TextButton,
} from '@/design-system';
import { type FoodFormErrors, type FoodFormInput, getFormCarbsG } from '@/features/foods/foodForm';
import { applyFoodOption, applyTypedName } from '@/features/foods/foodFormEdits';
import type { FoodOption } from '@/features/foods/foodOption';
import { FoodSuggestions } from '@/features/foods/FoodSuggestions';
import { PortionChips } from '@/features/foods/PortionChips';
import { formatCarbs, getCarbsPer100Label, getPortionLabel } from '@/features/foods/portionLabels';

import { NumberFieldRow } from './NumberFieldRow';
import { ServingConverter } from './ServingConverter';

interface FoodRowCardProps {
  food: FoodFormInput;
  errors: FoodFormErrors;
  onChange: (food: FoodFormInput) => void;
  onRemove: () => void;
}

export function FoodRowCard({ food, errors, onChange, onRemove }: FoodRowCardProps): ReactNode {
  const [isSearching, setIsSearching] = useState(false);
  const [isConverterOpen, setIsConverterOpen] = useState(false);
  const carbsG = getFormCarbsG(food);
  const numberFields = [
    { name: 'portionG', label: getPortionLabel(food.portionUnit), unit: food.portionUnit },
    { name: 'carbsPer100G', label: getCarbsPer100Label(food.portionUnit), unit: 'g' },
  ] as const;

  function changeName(name: string): void {
    setIsSearching(true);
    onChange(applyTypedName(food, name));
  }

  function selectOption(option: FoodOption): void {
    setIsSearching(false);
    onChange(applyFoodOption(food, option));
  }

  return (
    <Card style={styles.card}>
      <View style={styles.nameRow}>
        {food.emoji !== null && (
          <Text variant="bodyLarge" allowFontScaling={false} aria-hidden>
            {food.emoji}
          </Text>
        )}
        <Input
          label="Food name"
          placeholder="Food name"
          variant="label"
          value={food.name}
          onChangeText={changeName}
          onFocus={() => setIsSearching(true)}
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={() => setIsSearching(false)}
          style={styles.fill}
        />
        <IconButton icon="close" label={`Remove ${food.name || 'this food'}`} onPress={onRemove} />
      </View>
      <FieldError message={errors.name} />
      {isSearching && (
        <View style={styles.suggestions}>
          <FoodSuggestions query={food.name} onSelect={selectOption} />
        </View>
      )}
      {food.barcode !== null && (
        <View style={styles.barcodeRow}>
          <Icon name="barcode" size={18} />
          <Text variant="bodySmall" color="textSecondary">{`Barcode ${food.barcode}`}</Text>
        </View>
      )}
      <NumberFieldRow
        fields={numberFields.map(({ name, ...field }) => ({
          ...field,
          value: food[name],
          error: errors[name],
          onFocus: () => setIsSearching(false),
          onChangeText: (text) => onChange({ ...food, [name]: text }),
        }))}
      />
      {isConverterOpen && (
        <ServingConverter
          unit={food.portionUnit}
          onChange={(carbsPer100G) => onChange({ ...food, carbsPer100G })}
        />
      )}
      {!isSearching && (
        <PortionChips
          food={food}
          isOnCard
          onSelect={(portionG) => onChange({ ...food, portionG })}
        />
      )}
      <View style={styles.footerRow}>
        {!isConverterOpen && (
          <TextButton label="Enter per serving" onPress={() => setIsConverterOpen(true)} />
        )}
        {carbsG !== null && (
          <Text variant="label" color="carbs" align="right" style={styles.fill}>
            {formatCarbs(carbsG)}
          </Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  nameRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.sm,
  },
  fill: { flex: 1 },
  suggestions: { marginHorizontal: -spacing.lg },
  barcodeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xs,
  },
  footerRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginLeft: -spacing.xs,
  },
});
