import { renderApp } from './renderApp';
import { openTab, pressControl } from './userActions';

/** Opens Sign in with a pending action, whose result is "0 of 13 done". */
export async function renderSignIn() {
  const phone = await renderApp();
  await openTab('My List');
  await pressControl('Add all 13 national parks');
  return phone;
}
