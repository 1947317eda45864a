import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/createStyles';
import { SPACING } from '../../../theme/tokens';

interface FieldGroupViewProps {
  title: string;
  description: string;
}

export function FieldGroupView({
  title,
  description,
  children,
}: PropsWithChildren<FieldGroupViewProps>) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <View>
        <Text variant="strong" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text variant="note" color="textSecondary">
          {description}
        </Text>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    gap: SPACING.s,
    paddingTop: SPACING.m,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
}));
