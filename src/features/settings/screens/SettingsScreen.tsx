import { useNavigation } from '@react-navigation/native';
import { useStore } from '../../../store/storeContext';
import { useAdBanner } from '../ads/useAdBanner';
import { DataSection } from '../data/DataSection';
import { DetectionSection } from '../detection/DetectionSection';
import { RemindersSection } from '../reminders/RemindersSection';
import { SyncSection } from '../sync/SyncSection';
import { WidgetSection } from '../widget/WidgetSection';
import { SettingsScreenView } from './SettingsScreen.view';

export function SettingsScreen() {
  const navigation = useNavigation();
  const { appVersion } = useStore().services;
  const { Banner, showPrivacyChoices } = useAdBanner();
  return (
    <SettingsScreenView
      commuteSections={
        <>
          <RemindersSection />
          <DetectionSection />
          <WidgetSection />
        </>
      }
      dataSections={
        <>
          <SyncSection />
          <DataSection />
        </>
      }
      appVersion={appVersion}
      banner={Banner && <Banner />}
      onOpenAdPrivacy={showPrivacyChoices}
      onOpenAbout={() =>
        navigation.navigate('Tabs', {
          screen: 'SettingsTab',
          params: { screen: 'About' },
        })
      }
    />
  );
}
