import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import type { PinFields } from '../../src/domain/records/destination';
import {
  createEditorState,
  type EditorState,
} from '../../src/features/pins/model/editorState';
import { PinEditorScreenView } from '../../src/features/pins/screens/PinEditorScreen.view';
import { SAMPLE_PINS } from '../sampleTrips';
import { DrawnMap } from '../standIns/browser/drawnMap/DrawnMap';

function buildState(
  pinOverrides: Partial<PinFields>,
  overrides: Partial<EditorState> = {},
): EditorState {
  const pins = {
    originPin: null,
    destPin: null,
    geofenceRadiusM: 150,
    ...pinOverrides,
  };
  return {
    ...createEditorState({ destinationName: 'Office', pins }),
    ...overrides,
  };
}

const meta = {
  title: 'PinEditor',
  component: PinEditorScreenView,
  args: {
    PinMap: DrawnMap,
    hasRouting: true,
    onSelectRole: action('selectRole'),
    onPlacePin: action('placePin'),
    onChangeLabel: action('changeLabel'),
    onChangeRadius: action('changeRadius'),
    onUsePosition: action('usePosition'),
    onRemove: action('remove'),
    onOpenSettings: action('openSettings'),
    onBack: action('back'),
    onDone: action('done'),
  },
} satisfies Meta<typeof PinEditorScreenView>;
export default meta;

type Story = StoryObj<typeof PinEditorScreenView>;

const { originPin, destPin } = SAMPLE_PINS;

export const Empty: Story = { args: { state: buildState({}) } };
export const Placed: Story = { args: { state: buildState(SAMPLE_PINS) } };
export const Locating: Story = {
  args: { state: buildState({}, { locatingRole: 'origin' }) },
};
export const PermissionDenied: Story = {
  args: { state: buildState({}, { error: 'permissionDenied' }) },
};
export const InvalidCoordinate: Story = {
  args: { state: buildState(SAMPLE_PINS, { error: 'invalidCoordinate' }) },
};
export const Overlapping: Story = {
  args: {
    state: buildState({
      originPin,
      destPin: { ...destPin, lat: originPin.lat, lng: originPin.lng + 0.01 },
      geofenceRadiusM: 500,
    }),
  },
};
export const LongLabels: Story = {
  args: {
    state: buildState({
      originPin: {
        ...originPin,
        label: 'The flat above the bakery on Mill Lane',
      },
      destPin: { ...destPin, label: 'W'.repeat(40) },
    }),
  },
};
export const WithoutMap: Story = {
  args: { state: buildState({ originPin }), PinMap: null, hasRouting: false },
};
