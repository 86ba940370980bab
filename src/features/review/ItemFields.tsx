import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { AmountStepper, Notice, NumberField, Section, Text, TextField } from '@/design-system';
import { MAX_PORTION_G } from '@/domain/limits';
import type { MealItem } from '@/domain/meal';
import type { CatalogFood } from '@/features/foods/catalog';
import type { FoodFormErrors, FoodFormInput } from '@/features/foods/foodForm';
import { applyCarbsPer100G, applyFoodOption, applyTypedName } from '@/features/foods/foodFormEdits';
import { convertCatalogFoodToOption, type FoodOption } from '@/features/foods/foodOption';
import { FoodSuggestions } from '@/features/foods/FoodSuggestions';
import { PortionChips } from '@/features/foods/PortionChips';
import { getCarbsPer100Label, getPortionLabel } from '@/features/foods/portionLabels';
import { useProfile } from '@/hooks/useProfile';

import { AlternativeChips } from './AlternativeChips';

const PORTION_STEP_G = 5;

interface ItemFieldsProps {
  mealId: string;
  /** Undefined while adding a food. */
  item: MealItem | undefined;
  food: FoodFormInput;
  errors: FoodFormErrors;
  onChange: (food: FoodFormInput) => void;
}

export function ItemFields({ mealId, item, food, errors, onChange }: ItemFieldsProps): ReactNode {
  const { subtractsFiber } = useProfile();
  const [isSearching, setIsSearching] = useState(item === undefined);
  const portionLabel = getPortionLabel(food.portionUnit);
  const carbsLabel = getCarbsPer100Label(food.portionUnit);

  function changeName(name: string): void {
    setIsSearching(true);
    onChange(applyTypedName(food, name));
  }

  function changePortion(portionG: string): void {
    onChange({ ...food, portionG, isPortionAssumed: false });
  }

  function selectOption(option: FoodOption): void {
    Keyboard.dismiss();
    setIsSearching(false);
    onChange({ ...applyFoodOption(food, option, item?.alternatives), barcode: null });
  }

  function selectAlternative(alternative: CatalogFood): void {
    selectOption(convertCatalogFoodToOption(alternative, subtractsFiber));
  }

  return (
    <>
      <TextField
        label="Food name"
        value={food.name}
        error={errors.name}
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={changeName}
        onFocus={() => setIsSearching(true)}
        onSubmitEditing={() => setIsSearching(false)}
      />
      {isSearching && <FoodSuggestions query={food.name} onSelect={selectOption} />}
      {food.hasStatedCarbs && (
        <Notice
          tone="warning"
          message="You stated the carbs, so the figures below are only there to give that total. Changing the weight changes the carbs."
        />
      )}
      {item && !isSearching && !food.hasStatedCarbs && (
        <AlternativeChips item={item} selectedFoodId={food.foodId} onSelect={selectAlternative} />
      )}
      <Section
        title={portionLabel}
        warning={
          food.isPortionAssumed && !food.hasStatedCarbs ? 'Assumed, please check' : undefined
        }
      >
        <PortionChips food={food} mealId={mealId} onSelect={changePortion} />
        <AmountStepper
          label={portionLabel}
          unit={food.portionUnit}
          step={PORTION_STEP_G}
          max={MAX_PORTION_G}
          value={food.portionG}
          error={errors.portionG}
          onFocus={() => setIsSearching(false)}
          onChangeText={changePortion}
        />
      </Section>
      <NumberField
        label={carbsLabel}
        leading={
          <Text maxFontSizeMultiplier={1.4} aria-hidden>
            {carbsLabel}
          </Text>
        }
        unit="g"
        value={food.carbsPer100G}
        error={errors.carbsPer100G}
        onFocus={() => setIsSearching(false)}
        onChangeText={(text) => onChange(applyCarbsPer100G(food, text))}
      />
    </>
  );
}
