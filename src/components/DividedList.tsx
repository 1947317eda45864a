import { Children, isValidElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyles } from '../theme/createStyles';

export function DividedList({ children, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <View key={child.key} style={index > 0 && styles.divided}>
            {child}
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  divided: { borderTopWidth: 1, borderTopColor: colors.lineFaint },
}));
