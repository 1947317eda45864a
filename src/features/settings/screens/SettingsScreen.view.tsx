import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowCard } from '../../../components/Card';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { ActionRow } from '../../../components/rows/ActionRow';
import { Section } from '../../../components/Section';
import { SECTION_GAP, styles } from './SettingsScreen.styles';

export interface SettingsScreenViewProps {
  commuteSections: ReactNode;
  dataSections: ReactNode;
  appVersion: string;
  banner: ReactNode;
  /** Null where no consent form is required. */
  onOpenAdPrivacy: (() => void) | null;
  onOpenAbout(): void;
}

export function SettingsScreenView({
  commuteSections,
  dataSections,
  appVersion,
  banner,
  onOpenAdPrivacy,
  onOpenAbout,
}: SettingsScreenViewProps) {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollBody gap={SECTION_GAP}>
        <Section title="Your commute">{commuteSections}</Section>
        <Section title="Your data">{dataSections}</Section>
        <RowCard>
          {onOpenAdPrivacy && (
            <ActionRow
              icon={faShieldHalved}
              title="Ad privacy choices"
              onPress={onOpenAdPrivacy}
            />
          )}
          <ActionRow
            icon={faCircleInfo}
            title="About"
            description={`Version ${appVersion}, privacy, licences`}
            onPress={onOpenAbout}
          />
        </RowCard>
        {banner && <View style={styles.banner}>{banner}</View>}
      </ScrollBody>
    </Screen>
  );
}
