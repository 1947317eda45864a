import DateTimePicker from '@react-native-community/datetimepicker';
import {
  act,
  configure,
  fireEvent,
  renderAsync,
  resetToDefaults,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { createRecordBuilders } from '../../dev/recordBuilders';
import { createPickers } from '../../platform/pickers/pickers';
import { encodeTime } from '../../platform/pickers/pickerValues';
import { App } from '../../src/app/App';
import { createTestPhone } from '../support/testPhone';

/** Longer than a screen transition and the double-tap lock. */
const SETTLE_DURATION_MS = 1000;
const HISTORY_ROW = /^Fri 8 Jan/;
const CSV_TEXT = 'Date,Left,Arrived\n2026-12-28,08:10,08:40';

const { buildDestination, buildHistory } = createRecordBuilders();
const officeRecords = {
  destinations: [buildDestination()],
  trips: buildHistory([30, 35, 40]),
};

let consoleError;
let consoleWarn;

beforeEach(() => {
  jest.useFakeTimers();
  consoleError = jest.spyOn(console, 'error');
  consoleWarn = jest.spyOn(console, 'warn');
});

afterEach(() => {
  const consoleCalls = [...consoleError.mock.calls, ...consoleWarn.mock.calls];
  consoleError.mockRestore();
  consoleWarn.mockRestore();
  expect(consoleCalls).toEqual([]);
});

async function renderApp({ records = officeRecords, services = {} } = {}) {
  const phone = createTestPhone({ services });
  phone.services.pickers = createPickers(phone.clock);
  await phone.openApp();
  await phone.putRecords(records);
  await renderAsync(<App runtime={phone.getRuntime()} />);
  return phone;
}

async function pressElement(element) {
  await userEvent.press(element);
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS));
}

function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

/** iOS has no tab trait, so a tab may have the button role. */
function openTab(name) {
  return pressElement(screen.getByRole(/^(tab|button)$/, { name }));
}

async function pickTime(label, time) {
  await pressButton(label);
  const picker = screen.UNSAFE_getByType(DateTimePicker);
  fireEvent(picker, 'valueChange', {}, encodeTime(time));
  await pressButton('Done');
}

function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

function expectHeading(name) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

test('a new destination appears on Today with its target', async () => {
  await renderApp({ records: {} });

  await pressButton('Add your first destination');
  await userEvent.type(screen.getByLabelText('Name'), 'Gym');
  await pickTime('Target arrival', '18:30');
  await pressButton('Save');

  expectText('Gym');
  expectText(/18:30/);
});

test('Leave and Arrive record a trip', async () => {
  const phone = await renderApp();

  await pressButton('Leave');
  await act(() => phone.setTime('08:35'));
  await pressButton('Arrive');

  expectText('Trip saved: 35 min');
  expectText('From your 4 trips');
});

describe('sheets', () => {
  // The library's mock has no portal, so it renders in the layer that it hides.
  beforeEach(() => configure({ defaultIncludeHiddenElements: true }));
  afterEach(() => resetToDefaults());

  test.each([
    ['Where to?', 'Destination'],
    ['Why this time?', 'From your 3 trips'],
    ['When did you leave?', 'Left earlier?'],
    ['Plans for Office', 'Change plans'],
  ])('"%s" opens from Today', async (title, buttonName) => {
    await renderApp();

    await pressButton(buttonName);

    expectHeading(title);
  });

  test('Close returns Today to screen readers', async () => {
    await renderApp();

    await pressButton('Change plans');
    await pressButton('Close');

    expect(screen.queryByText('Plans for Office')).toBeNull();
    expect(screen.getByText('Change plans')).toBeVisible();
  });

  test('a different target for today moves the leave time', async () => {
    await renderApp();

    await pressButton('Change plans');
    await pressButton('Different time today');
    await pickTime('Be there today by', '10:00');
    await pressButton('Set for this day');

    expectText('09:20');
  });
});

describe('the dialog for unsaved changes', () => {
  beforeEach(async () => {
    await renderApp({ records: {} });
    await pressButton('Add your first destination');
    await userEvent.type(screen.getByLabelText('Name'), 'Gym');
    await pressButton('Back');
  });

  test('hides the form from screen readers', () => {
    expectHeading('Discard your changes?');
    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('"Keep editing" keeps the typed text', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gym');
  });

  test('"Discard" returns to Today without saving', async () => {
    await pressButton('Discard');

    expectText('Add your first destination');
  });
});

test.each([
  ['Destinations', 'Destinations', []],
  ['History', 'Destinations', [/^Office/]],
  ['Edit destination', 'Destinations', [/^Office/, 'Edit destination']],
  ['Edit trip', 'Destinations', [/^Office/, HISTORY_ROW]],
  ['Past trip', 'Destinations', [/^Office/, 'Add past trip']],
  ['Pins', 'Destinations', ['Add destination', 'Pins']],
  ['Settings', 'Settings', []],
  ['About', 'Settings', ['About']],
])('"%s" is reached from the %s tab', async (heading, tabName, buttonNames) => {
  await renderApp();

  await openTab(tabName);
  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  expectHeading(heading);
});

test('a picked CSV file is previewed and imported', async () => {
  const pickedFile = {
    name: 'trips.csv',
    sizeBytes: CSV_TEXT.length,
    readText: async () => CSV_TEXT,
  };
  await renderApp({
    services: { files: { pickFile: async () => pickedFile } },
  });

  await openTab('Settings');
  await pressButton('Import trips');
  await pressButton('Import 1 trip');

  expectText('1 trip imported');
});

describe('a PinMap that throws', () => {
  function FailingPinMap() {
    throw new Error('PinMap failed to render.');
  }

  beforeEach(async () => {
    await renderApp({ services: { PinMap: FailingPinMap } });
    await openTab('Destinations');
    await pressButton('Add destination');
    // React logs the error that the boundary catches.
    await consoleError.withImplementation(
      () => {},
      () => pressButton('Pins'),
    );
    consoleError.mockClear();
  });

  test('shows the crash screen', () => {
    expectText('Something went wrong');
  });

  test('leaves a way back to Today', async () => {
    await pressButton('Back to Today');

    expectText('From your 3 trips');
  });
});
