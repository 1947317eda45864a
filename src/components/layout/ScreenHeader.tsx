import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../theme/createStyles';
import { SPACING } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface ScreenHeaderProps {
  title: string;
  /** Omit on the root screen of a tab. */
  onBack?(): void;
}

/** `children` is the trailing action. */
export function ScreenHeader({
  title,
  onBack,
  children,
}: PropsWithChildren<ScreenHeaderProps>) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  return (
    <View style={[styles.header, { paddingTop }]}>
      <View style={styles.bar}>
        {onBack && (
          <IconButton icon={faChevronLeft} label="Back" onPress={onBack} />
        )}
        <Text
          role="heading"
          aria-level={1}
          variant={onBack ? 'headerTitle' : 'screenTitle'}
          color={onBack ? 'text' : 'accent'}
          style={[styles.title, !onBack && styles.rootTitle]}
        >
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.lineFaint,
  },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.s,
  },
  title: { flex: 1, paddingVertical: SPACING.xs },
  rootTitle: { paddingLeft: SPACING.sm },
}));
