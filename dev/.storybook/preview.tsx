import type { Preview } from '@storybook/react-native-web-vite';
import '../fonts.css';
import { StoryFrame } from '../stories/StoryFrame';

const preview: Preview = {
  parameters: { layout: 'fullscreen' },
  globalTypes: {
    colorScheme: { toolbar: { title: 'Theme', items: ['light', 'dark'] } },
    textScale: { toolbar: { title: 'Text size', items: ['1', '2'] } },
  },
  initialGlobals: { colorScheme: 'light', textScale: '1' },
  decorators: [
    (Story, { globals }) => (
      <StoryFrame
        colorScheme={globals.colorScheme === 'dark' ? 'dark' : 'light'}
        textScale={Number(globals.textScale)}
      >
        <Story />
      </StoryFrame>
    ),
  ],
};

export default preview;
