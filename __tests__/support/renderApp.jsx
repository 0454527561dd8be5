import { act, render, screen } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import App from '../../App';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import FakeDatePicker from '../../dev/fakes/FakeDatePicker';
import FakePdfView from '../../dev/fakes/FakePdfView';

// The first render of a file compiles SQLite and loads most of React Native.
const LAUNCH_TIMEOUT_MS = 90_000;

function spyOnMethods(service) {
  for (const [name, member] of Object.entries(service)) {
    if (typeof member === 'function') jest.spyOn(service, name);
  }
}

/** Returns the fake services, with a spy on every function, and the two fake views. */
export function createTestServices(overrides) {
  const services = createFakeServices(overrides);
  [services, ...Object.values(services)]
    .filter(service => typeof service === 'object')
    .forEach(spyOnMethods);
  return { PdfView: FakePdfView, DatePicker: FakeDatePicker, ...services };
}

/** Renders the real app and waits for its first screen. To restart it, unmount it and pass the same `services`. */
export async function renderApp(services = createTestServices()) {
  const { unmount } = render(<App services={services} />);
  await screen.findAllByRole('heading', {}, { timeout: LAUNCH_TIMEOUT_MS });
  // Settles the background tasks that start with the first screen.
  await act(() => setImmediate());
  return { services, unmount };
}
