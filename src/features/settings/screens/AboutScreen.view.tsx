import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Logo } from '../../../components/Logo';
import { Text } from '../../../components/Text';
import { LicenseSectionView, type License } from '../about/LicenseSection.view';
import {
  PrivacySectionView,
  type PrivacySectionViewProps,
} from '../about/PrivacySection.view';
import { useStyles } from './AboutScreen.styles';
import { SECTION_GAP } from './SettingsScreen.styles';

export interface AboutScreenViewProps extends PrivacySectionViewProps {
  appVersion: string;
  licenses: License[];
  onBack(): void;
}

export function AboutScreenView({
  appVersion,
  licenses,
  onBack,
  ...privacy
}: AboutScreenViewProps) {
  const styles = useStyles();
  return (
    <Screen>
      <ScreenHeader title="About" onBack={onBack} />
      <ScrollBody gap={SECTION_GAP}>
        <Card style={styles.identity}>
          <View style={styles.appIcon}>
            <Logo size={48} />
          </View>
          <Text variant="figure">Leeway</Text>
          <Text
            variant="note"
            color="textSecondary"
          >{`Version ${appVersion}`}</Text>
        </Card>
        <PrivacySectionView {...privacy} />
        <LicenseSectionView licenses={licenses} />
      </ScrollBody>
    </Screen>
  );
}
