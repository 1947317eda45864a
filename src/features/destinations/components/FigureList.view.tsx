import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/tokens';

export interface Figure {
  label: string;
  value: string;
}

export function FigureListView({ figures }: { figures: Figure[] }) {
  return (
    <View style={styles.list}>
      {figures.map(({ label, value }) => (
        <View key={label} style={styles.figure}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="strong">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.s },
  figure: { minWidth: '33%', maxWidth: '100%', paddingRight: SPACING.ml },
});
