import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import { resolveColor, type ColorRole } from '../theme/colorRole';
import { useTheme } from '../theme/theme';
import { TEXT_VARIANTS, type TextVariant } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps) {
  const theme = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      {...props}
      style={[
        styles.text,
        theme.getTextStyle(variant),
        { color: resolveColor(theme.colors, color), textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
});
