import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { FakeBackend } from '../fakes/FakeBackend';
import { createFakeServices } from '../fakes/fakeServices';
import { FakeStorage } from '../fakes/FakeStorage';
import { createProfile } from './appDocuments';
import { getPosition } from './routes';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};
/** A screen mounts a listener, whose snapshot mounts another, and so on up to this depth. */
const MAX_UPDATE_DEPTH = 6;

/** The services of the running app. */
export const phone = {};

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let depth = 0; depth < MAX_UPDATE_DEPTH; depth++) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Runs `action`, then every render and snapshot that follows from it. */
export async function runAction(action) {
  await act(async () => action());
  await advanceTime(0);
}

export async function startApp(
  documents = {},
  {
    userId = 'lucia',
    isOnline = true,
    storage = new FakeStorage(),
    overrides,
    ...options
  } = {},
) {
  const backend = Object.assign(
    new FakeBackend(userId, { ...createProfile(), ...documents }),
    { isOnline },
  );
  const services = {
    ...createFakeServices({ backend, storage, ...options }),
    ...overrides,
  };
  Object.assign(phone, services);
  render(<App services={services} initialMetrics={METRICS} />);
  await advanceTime(0);
}

/** Ends the process once the cache is saved, and starts another with the same storage and server data. */
export async function restartApp(options = {}) {
  await advanceTime(2000);
  screen.unmount();
  jest.clearAllTimers();
  await startApp(phone.backend.documents, {
    storage: phone.storage,
    ...options,
  });
}

export function getButton(name) {
  return screen.getAllByRole('button', { name }).at(-1);
}

export async function pressButtons(...names) {
  for (const name of names) {
    await runAction(() => fireEvent.press(getButton(name)));
  }
}

export function pressControl(role, name) {
  return runAction(() => fireEvent.press(screen.getByRole(role, { name })));
}

export function fillField(label, text) {
  return runAction(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export function setDocuments(documents) {
  return runAction(() => phone.backend.setDocuments(documents));
}

export function setOnline(isOnline) {
  return runAction(() => {
    phone.backend.isOnline = isOnline;
    phone.emitters.online.emit(isOnline);
    phone.backend.setDocuments({});
  });
}

export function emitPosition(distanceM = 0, speedKmh = 0) {
  const position = {
    ...getPosition(distanceM),
    accuracyM: 10,
    speedKmh,
    ts: Date.now(),
  };
  phone.location.getLastPosition.mockReturnValue(position);
  return runAction(() => phone.emitters.position.emit(position));
}

export function isGpsRunning() {
  return phone.emitters.position.listeners.size > 0;
}

/** Gives a size to every view that waits for one, such as a map. */
export function emitLayout() {
  const views = screen.root.findAll(
    node => node.type === 'View' && node.props.onLayout,
  );
  const event = {
    persist: jest.fn(),
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 200 } },
  };
  return runAction(() => views.forEach(view => view.props.onLayout(event)));
}

export async function readStoredText() {
  await advanceTime(2000);
  return JSON.stringify([...phone.storage.items]);
}
