import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressElement(element) {
  await fireEvent.press(element);
  await advanceTime(0);
}

export async function pressButton(name) {
  await pressElement(await screen.findByRole('button', { name }));
}

export async function selectOption(name) {
  await pressElement(await screen.findByRole('radio', { name }));
}

export async function toggleCheckbox(name) {
  await pressElement(await screen.findByRole('checkbox', { name }));
}

export async function pressDialogButton(name) {
  await pressElement(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

/** Replaces the text of the field. Of several fields with the same label, it takes the last. */
export async function fillField(label, text) {
  const fields = await screen.findAllByLabelText(label);
  await fireEvent.changeText(fields.at(-1), text);
  await advanceTime(0);
}

export async function fillFood(name, portion, carbsPer100G) {
  await fillField('Food name', name);
  await fillField('Portion weight', portion);
  await fillField('Carbs per 100 g', carbsPer100G);
}

/** Edits the item `name` from Review. */
export async function changePortion(name, portion) {
  await pressButton(new RegExp(`^${name}, `));
  await fillField('Portion weight', portion);
  await pressButton('Done');
}

/** Navigates as the header's back button, Android Back and the back swipe do. */
export async function goBack() {
  await act(() => router.back());
  await advanceTime(0);
}

export async function describeMeal(description) {
  await pressButton('Manual');
  await fillField('Describe your meal', description);
  await pressButton('Continue');
}
