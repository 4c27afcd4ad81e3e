import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import { createFakeComponents } from '../fakes/components';
import { createTestContext, seedItems } from './operations';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

export const CHECK_OUT_NOW = /^Check out now/;

afterEach(() => {
  jest.useRealTimers();
});

/** Lets pending operations, timers and renders finish. */
async function waitForIdle() {
  // Each round lets one render start the queries that depend on it.
  for (let roundIndex = 0; roundIndex < 4; roundIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(50));
  }
}

/** Runs `task`, which acts on the app or a fake, and waits for its effects. */
export async function runInApp(task) {
  await act(async () => {
    task();
  });
  await waitForIdle();
}

function SafeAreaWrapper(props) {
  return <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS} {...props} />;
}

async function renderRoot(element) {
  jest.useFakeTimers();
  render(element, { wrapper: SafeAreaWrapper });
  await waitForIdle();
}

/** A context for set-up and assertions, on fakes that the App will share. */
export async function createAppContext({ items = [], ...options } = {}) {
  const context = await createTestContext(options);
  Object.assign(context.services, createFakeComponents(context.services.clock));
  await seedItems(context, items);
  return context;
}

export function launchApp({ services }) {
  services.haptics.events.length = 0;
  return renderRoot(<App services={services} />);
}

/** Creates a context, runs `seedRecords(context)` on it and launches the App. */
export async function startApp({ seedRecords, ...options } = {}) {
  const context = await createAppContext(options);
  await seedRecords?.(context);
  await launchApp(context);
  return context;
}

export async function restartApp(context) {
  screen.unmount();
  await launchApp(context);
}

/** Presses the topmost control with this role and name. */
export function pressControl(name, role = 'button') {
  const control = screen.getAllByRole(role, { name }).at(-1);
  return runInApp(() => fireEvent.press(control));
}

export async function pressButtons(...names) {
  for (const name of names) {
    await pressControl(name);
  }
}

export function enterText(label, text) {
  return runInApp(() =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

export async function submitText(label, text) {
  await enterText(label, text);
  await runInApp(() =>
    fireEvent(screen.getByLabelText(label), 'submitEditing', {
      nativeEvent: { text },
    }),
  );
}

/** Emits all of `codes` in one tick. */
export function scanCodes({ services }, ...codes) {
  return runInApp(() => codes.forEach(services.scanner.emitCode));
}

/** Appends `keys` to a field one at a time, `intervalMs` apart. "\n" is Enter. */
export async function typeKeys(label, keys, intervalMs) {
  for (const key of keys) {
    const field = screen.getByLabelText(label);
    if (key === '\n' && !field.props.multiline) {
      fireEvent(field, 'submitEditing');
    } else {
      fireEvent.changeText(field, field.props.value + key);
    }
    await act(() => jest.advanceTimersByTimeAsync(intervalMs));
  }
  await waitForIdle();
}

export function confirmPicker(localTime) {
  return runInApp(() =>
    fireEvent(screen.getByTestId('picker'), 'confirm', new Date(localTime)),
  );
}

export async function drawSignature(label = 'Signature') {
  if (screen.queryAllByRole('button', { name: /^Tap to sign/ }).length > 0) {
    await pressControl(/^Tap to sign/);
  }
  await runInApp(() => fireEvent(screen.getByLabelText(label), 'stroke'));
}

export async function chooseImportFile({ services }, content) {
  services.filePicker.nextFile = { name: 'equipment.csv', content };
  await pressButtons('Menu', 'Import', 'Choose file');
}

/** Opens Check-out for "Field team B" and scans `codes` into the cart. */
export async function fillCart(context, ...codes) {
  await pressControl('Check out');
  await enterText('Borrower', 'Field team B');
  await scanCodes(context, ...codes);
}

/** Also finds a button that a dialog covers. */
export function queryBusyButton() {
  return screen.queryByRole('button', {
    busy: true,
    includeHiddenElements: true,
  });
}

export function expectText(text) {
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();
}

export function expectNoText(text) {
  expect(screen.queryByText(text)).toBeNull();
}

/** Makes each SQL statement that matches `pattern` fail; null ends that. */
export function failStatements(
  { services },
  pattern,
  message = 'database or disk is full',
) {
  services.databaseFile.beforeExecute = sql => {
    if (pattern?.test(sql)) {
      throw new Error(message);
    }
  };
}
