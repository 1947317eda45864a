import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faHandPointer } from '@fortawesome/free-solid-svg-icons/faHandPointer';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { DividedList } from '../../../components/DividedList';
import { Logo } from '../../../components/Logo';
import { RowLayout } from '../../../components/rows/RowLayout';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../theme/tokens';

export function WelcomeHeadline() {
  return (
    <View style={styles.headline}>
      <Logo size={72} />
      <Text variant="headline" color="onFill" align="center">
        Know when to leave
      </Text>
      <Text color="onFillSecondary" align="center">
        {'Advice from your own trips.\nNo account, no tracking.'}
      </Text>
    </View>
  );
}

export function WelcomeSteps({
  onAddDestination,
}: {
  onAddDestination(): void;
}) {
  return (
    <>
      <DividedList>
        <RowLayout icon={faLocationDot} title="Say where, and by when" />
        <RowLayout icon={faHandPointer} title="Tap as you leave and arrive" />
        <RowLayout icon={faBell} title="Get your time to go" />
      </DividedList>
      <Button
        label="Add your first destination"
        onPress={onAddDestination}
        style={styles.button}
      />
    </>
  );
}

const styles = StyleSheet.create({
  headline: { alignItems: 'center', gap: SPACING.s },
  button: { marginVertical: SPACING.sm },
});
