import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DestinationDetailScreen } from '../features/destinations/screens/DestinationDetailScreen';
import { DestinationEditScreen } from '../features/destinations/screens/DestinationEditScreen';
import { DestinationListScreen } from '../features/destinations/screens/DestinationListScreen';
import { PinEditorScreen } from '../features/pins/screens/PinEditorScreen';
import { ImportScreen } from '../features/import/screens/ImportScreen';
import { AboutScreen } from '../features/settings/screens/AboutScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { TodayScreen } from '../features/today/screens/TodayScreen';
import { TripEditScreen } from '../features/trips/screens/TripEditScreen';
import { TabBar } from './TabBar';

/** Each view draws its own header, so that its story shows the whole screen. */
const screenOptions = { headerShown: false };

const Tabs = createBottomTabNavigator({
  screenOptions,
  tabBar: props => <TabBar {...props} />,
  screens: {
    TodayTab: createNativeStackNavigator({
      screenOptions,
      screens: { Today: TodayScreen },
    }),
    DestinationsTab: createNativeStackNavigator({
      screenOptions,
      screens: {
        DestinationList: DestinationListScreen,
        DestinationDetail: DestinationDetailScreen,
      },
    }),
    SettingsTab: createNativeStackNavigator({
      screenOptions,
      screens: { Settings: SettingsScreen, About: AboutScreen },
    }),
  },
});

/** Editors cover the tab bar, so a tab press cannot abandon a form. */
export const RootStack = createNativeStackNavigator({
  screenOptions,
  screens: {
    Tabs,
    DestinationEdit: DestinationEditScreen,
    PinEditor: PinEditorScreen,
    TripEdit: TripEditScreen,
    Import: ImportScreen,
  },
});

type RootStackParamList = StaticParamList<typeof RootStack>;

// Types `useNavigation` in features, which may not import this module.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
