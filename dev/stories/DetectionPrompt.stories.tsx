import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import type { DetectionCandidate } from '../../src/domain/detection/candidate';
import { formatPrompt } from '../../src/domain/detection/promptText';
import { DetectionPromptView } from '../../src/features/today/detection/DetectionPrompt.view';
import { buildId, createRecordBuilders, OFFICE_ID } from '../recordBuilders';
import { withScrollBody } from './withScrollBody';

const { buildDigest, parseTime, timeSettings } = createRecordBuilders();

function buildPrompt(kind: DetectionCandidate['kind'], name = 'Office') {
  const at = parseTime('08:47');
  return formatPrompt(
    {
      id: buildId(at),
      kind,
      destinationId: OFFICE_ID,
      at,
      state: 'pending',
      hasReturned: false,
    },
    [buildDigest([], { name })],
    timeSettings,
  );
}

const meta = {
  title: 'DetectionPrompt',
  component: DetectionPromptView,
  decorators: [withScrollBody],
  args: { onSave: action('save'), onDismiss: action('dismiss') },
} satisfies Meta<typeof DetectionPromptView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const Departure: Story = { args: buildPrompt('depart') };
export const Arrival: Story = { args: buildPrompt('arrive') };
export const LongName: Story = {
  args: buildPrompt('arrive', 'University Hospital, outpatient entrance'),
};
