import { fireEvent, screen } from '@testing-library/react-native';
import { getPlace } from '../../dev/seed/getPlace';

/** Presses the last matching control, which is the one on top when a sheet is open. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls[controls.length - 1]);
}

/** Presses a button twice before the first press has an effect. */
export async function doublePressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Adds the first photo of the open form. */
export async function addGalleryPhoto() {
  await pressControl('Gallery');
  await screen.findByLabelText('Remove photo 1');
}

export function openTab(name: 'Home' | 'Map' | 'My List' | 'Trip' | 'Profile') {
  return pressControl(name, 'tab');
}

/** Starts on Home. */
export async function enterSearchQuery(query: string) {
  await pressControl('Search places and things to do');
  await fillField('Search New Zealand', query);
}

/** Starts on Home and opens Place Detail through Search. */
export async function openPlace(slug: string) {
  const { name, region } = getPlace(slug);
  await enterSearchQuery(name);
  await pressControl(`${name}, ${region}`, 'link');
}

/** Returns to Home from a Place Detail that `openPlace` opened. */
export async function closePlace() {
  await pressControl('Back');
  await pressControl('Back');
}
