import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { action } from 'storybook/actions';
import licenses from '../../src/features/settings/about/licenses.json';
import { DataSectionView } from '../../src/features/settings/data/DataSection.view';
import { RemindersSectionView } from '../../src/features/settings/reminders/RemindersSection.view';
import { AboutScreenView } from '../../src/features/settings/screens/AboutScreen.view';
import { SettingsScreenView } from '../../src/features/settings/screens/SettingsScreen.view';
import { PlaceholderBanner } from '../standIns/placeholderAdSlot';
import dataMeta from './DataSection.stories';
import remindersMeta from './RemindersSection.stories';

const meta = {
  title: 'Settings/Screen',
  component: SettingsScreenView,
  args: {
    commuteSections: <RemindersSectionView {...remindersMeta.args} />,
    dataSections: <DataSectionView {...dataMeta.args} />,
    appVersion: '1.0.0',
    banner: null,
    onOpenAdPrivacy: null,
    onOpenAbout: action('open about'),
  },
} satisfies Meta<typeof SettingsScreenView>;
export default meta;

type Story = StoryObj<typeof meta>;

export const WithoutBanner: Story = {};
export const WithBanner: Story = {
  args: {
    banner: <PlaceholderBanner />,
    onOpenAdPrivacy: action('open ad privacy'),
  },
};
export const About: Story = {
  render: ({ appVersion }) => (
    <AboutScreenView
      appVersion={appVersion}
      hasSync
      hasRouting
      licenses={licenses}
      onBack={action('back')}
    />
  ),
};
