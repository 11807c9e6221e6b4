import { render, screen, userEvent } from '@testing-library/react-native';

import { FakeMap } from '../fakes/map/FakeMap';
import { AppRoot } from '../../src/AppRoot';
import type { AppRoutes, TabRoutes } from '../../src/navigation/routes';
import type { TestApp } from './testPhone';

function createInitialState(name: keyof AppRoutes | keyof TabRoutes, params?: object) {
  return name.endsWith('Tab')
    ? { routes: [{ name: 'Tabs', params: { screen: name } }] }
    : { routes: [{ name: 'Tabs' }, { name, params }] };
}

/** Renders the whole app on a phone's running services, opened at a tab or a screen. */
export function renderApp<Name extends keyof AppRoutes | keyof TabRoutes>(
  { device, services }: TestApp,
  name?: Name,
  params?: Name extends keyof AppRoutes ? AppRoutes[Name] : never,
) {
  device.Map = FakeMap;
  return render(
    <AppRoot services={services} initialState={name && createInitialState(name, params)} />,
  );
}

/** Waits until the control is shown and enabled, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function enterText(label: string | RegExp, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
