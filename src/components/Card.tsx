import { View, type ViewProps } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { RADIUS, SPACING } from '../theme/tokens';
import { DividedList } from './DividedList';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useCardStyles().card, style]} />;
}

/** A card whose children are rows separated by lines. */
export function RowCard({ children }: Pick<ViewProps, 'children'>) {
  return (
    <Card style={useCardStyles().rows}>
      <DividedList>{children}</DividedList>
    </Card>
  );
}

export const useCardStyles = createStyles(({ colors }) => ({
  card: {
    padding: SPACING.m,
    gap: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  rows: { paddingVertical: SPACING.xs },
}));
