import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View } from 'react-native';
import { Icon, type IconDefinition } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { createStyles } from '../theme/createStyles';

/** iOS has no trait for a tab, so VoiceOver would announce no role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const TABS: Record<string, { label: string; icon: IconDefinition }> = {
  TodayTab: { label: 'Today', icon: faClock },
  DestinationsTab: { label: 'Destinations', icon: faLocationDot },
  SettingsTab: { label: 'Settings', icon: faGear },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const tab = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        function handlePress(): void {
          // The stack of the selected tab pops to its root on this event.
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected) {
            navigation.navigate(route.name);
          }
        }
        return (
          tab && (
            <Touchable
              key={route.key}
              role={TAB_ROLE}
              aria-selected={isSelected}
              onPress={handlePress}
              style={styles.tab}
            >
              <Icon icon={tab.icon} size={22} color={color} />
              <Text variant="tab" color={color}>
                {tab.label}
              </Text>
            </Touchable>
          )
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: 4,
  },
}));
