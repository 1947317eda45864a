import type { Decorator } from '@storybook/react-native-web-vite';
import { ScrollBody } from '../../src/components/layout/ScrollBody';

/** For a story of a section, which a screen would pad and scroll. */
export const withScrollBody: Decorator = Story => (
  <ScrollBody>
    <Story />
  </ScrollBody>
);
