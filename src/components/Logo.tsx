import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';

/** The mark of assets/icon/mark.svg, for use on an accent surface. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="128 128 768 768">
        <Path
          d="M512 212V512H812M371 247A300 300 0 1 0 777 653"
          fill="none"
          stroke={colors.onFill}
          strokeWidth={88}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
