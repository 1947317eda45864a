import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { sumBy } from 'es-toolkit/math/sumBy';
import { action } from 'storybook/actions';
import type { ImportGroup } from '../../src/domain/csv/importPlan';
import type { SkippedRow } from '../../src/domain/csv/readTrips';
import { NEW_DESTINATION } from '../../src/features/import/model/choiceForm';
import { createPreviewModel } from '../../src/features/import/model/previewModel';
import { PreviewFormView } from '../../src/features/import/screens/PreviewForm.view';
import { createRecordBuilders, OFFICE_ID } from '../recordBuilders';

const LONG_NAME = 'Königsberger Universitätsklinikum 病院 🏥';
const { buildHistory, timeSettings } = createRecordBuilders();

const officeGroup: ImportGroup = {
  destinationId: OFFICE_ID,
  name: 'Office',
  targetArrival: '09:00',
  weekdays: [1, 2, 3, 4, 5],
  trips: buildHistory([31, 28, 35, 40, 33, 29, 36]).map(trip => ({
    ...trip,
    destinationName: null,
  })),
};
const newGroup = { ...officeGroup, destinationId: null, name: 'Commute' };
const SKIPPED_ROWS = [
  { line: 9, reason: 'Arrival must be 1 min–5 h after departure' },
  { line: 14, reason: '“Total” is not a time that Leeway can read' },
];

function buildModel(
  groups: ImportGroup[],
  duplicateCount = 0,
  skippedRows: SkippedRow[] = [],
) {
  const tripCount = sumBy(groups, group => group.trips.length);
  return createPreviewModel(
    {
      status: 'read',
      trips: [],
      skippedRows,
      usedTitles: ['Date', 'Start', 'Stop'],
      unusedTitles: ['Weather'],
    },
    { groups, tripCount, duplicateCount },
    timeSettings,
  );
}

const form = {
  values: {
    selection: NEW_DESTINATION,
    name: 'Commute',
    targetArrival: '09:00',
  },
  errors: {},
  submitCount: 0,
  onChange: action('change'),
};

const meta = {
  title: 'Import/Preview',
  component: PreviewFormView,
  args: {
    fileName: 'commutes.csv',
    model: buildModel([officeGroup]),
    unnamedTripCount: 0,
    hasNamedTrips: true,
    destinations: [{ id: OFFICE_ID, name: 'Office' }],
    form,
    uses24HourClock: true,
    progress: null,
    onChangeDateOrder: null,
    onImport: action('import'),
    onChooseFile: action('choose file'),
    onBack: action('back'),
  },
} satisfies Meta<typeof PreviewFormView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const NamedDestinations: Story = {
  args: { model: buildModel([officeGroup, newGroup], 3, SKIPPED_ROWS) },
};
export const DestinationChoice: Story = {
  args: {
    unnamedTripCount: 7,
    hasNamedTrips: false,
    form: { ...form, values: { ...form.values, selection: OFFICE_ID } },
    onChangeDateOrder: action('change date order'),
  },
};
export const FirstDestination: Story = {
  args: {
    unnamedTripCount: 7,
    hasNamedTrips: false,
    destinations: [],
    model: buildModel([newGroup]),
  },
};
export const MissingName: Story = {
  args: {
    unnamedTripCount: 7,
    hasNamedTrips: false,
    model: buildModel([{ ...newGroup, name: '' }]),
    form: {
      ...form,
      values: { ...form.values, name: '' },
      errors: { name: { message: 'Enter a name' } },
    },
  },
};
export const AlreadyImported: Story = { args: { model: buildModel([], 120) } };
export const NoValidRows: Story = {
  args: { model: buildModel([], 0, SKIPPED_ROWS) },
};
export const Importing: Story = {
  args: { progress: { label: 'Importing trips', percent: 64 } },
};
export const LongText: Story = {
  args: {
    fileName: 'Commute_log_2015_to_2026_final_corrected (copy 2).csv',
    model: buildModel([{ ...newGroup, name: LONG_NAME }], 12_000, SKIPPED_ROWS),
  },
};
