import {render, screen, waitFor} from '@testing-library/react-native';

import {STATE_KEY} from 'data/repositories/storedData';
import type {Analysis} from 'features/history';

import {App} from '../../App';
import {createFakeServices, type FakeServices} from '../fakeServices';
import {storeAnalyses, storeState, type StateOverrides} from './seedStorage';

const LOAD_TIMEOUT_MS = 10_000;

interface RenderOptions {
  services?: FakeServices;
  /** Ignored when `services` already holds a stored state. Null is a fresh install. */
  state?: StateOverrides | null;
  analyses?: Analysis[];
}

/** Renders the whole app, by default for an onboarded player, and waits for its first screen. */
export async function renderApp({
  services = createFakeServices(),
  state = {},
  analyses = [],
}: RenderOptions = {}): Promise<{services: FakeServices}> {
  if (state && !services.keyValueStorage.items.has(STATE_KEY)) {
    await storeState(services, state);
  }
  await storeAnalyses(services, analyses);
  render(<App services={services} />);
  await waitFor(() => screen.getAllByRole('heading'), {
    timeout: LOAD_TIMEOUT_MS,
  });
  return {services};
}
