import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DividedList } from '../../../components/DividedList';
import { Screen } from '../../../components/layout/Screen';
import { ActionRow } from '../../../components/rows/ActionRow';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../theme/theme';
import { BannerView, type BannerViewProps } from '../components/Banner.view';
import { RecordButtonView } from '../components/RecordButton.view';
import { WelcomeHeadline, WelcomeSteps } from '../components/Welcome.view';
import { useNoticeLayout } from '../hooks/useNoticeLayout';
import type { TodayModel } from '../model/todayModel';
import { useStyles } from './TodayScreen.styles';

export type TodaySheet = 'destination' | 'plans' | 'source' | 'timeAdjust';

export interface TodayScreenViewProps extends Pick<BannerViewProps, 'Timer'> {
  dateText: string;
  /** Null without destinations. */
  model: TodayModel | null;
  /** Questions and warnings, shown below the card. */
  children?: ReactNode;
  /** Ignores taps, because the layout can shift between two rapid ones. */
  isLocked: boolean;
  onRecord(): void;
  onOpenSheet(sheet: TodaySheet): void;
  onAddDestination(): void;
}

function CommuteControls({
  model,
  isLocked,
  onRecord,
  onOpenSheet,
}: { model: TodayModel } & Pick<
  TodayScreenViewProps,
  'isLocked' | 'onRecord' | 'onOpenSheet'
>) {
  const styles = useStyles();
  const isTravelling = model.banner.kind === 'trip';
  const { hasLargeText } = useTheme();
  const recordButton = (
    <RecordButtonView
      isTravelling={isTravelling}
      isLocked={isLocked}
      onPress={onRecord}
      onLongPress={() => onOpenSheet('timeAdjust')}
    />
  );
  return (
    <>
      {/* With large text, the rows would push the button off the screen. */}
      {hasLargeText && recordButton}
      <DividedList>
        <ActionRow
          icon={faLocationDot}
          overline="Destination"
          title={model.digest.destination.name}
          onPress={() => onOpenSheet('destination')}
        />
        <ActionRow
          icon={faClock}
          overline="Target arrival"
          title={model.targetText}
          description={model.scheduleNote}
          onPress={() => onOpenSheet('plans')}
        />
      </DividedList>
      {!hasLargeText && recordButton}
      <View style={styles.links}>
        <Button
          variant="link"
          label={isTravelling ? 'Got there earlier?' : 'Left earlier?'}
          onPress={() => onOpenSheet('timeAdjust')}
        />
        <Button
          variant="link"
          label="Change plans"
          onPress={() => onOpenSheet('plans')}
        />
      </View>
    </>
  );
}

export function TodayScreenView({
  dateText,
  model,
  Timer,
  children,
  isLocked,
  onRecord,
  onOpenSheet,
  onAddDestination,
}: TodayScreenViewProps) {
  const styles = useStyles();
  const { scrollRef, handleLayout } = useNoticeLayout();
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <View style={[styles.statusBarFill, { height: insets.top }]} />
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <View style={styles.overscrollFill} />
        <View style={styles.banner}>
          <View style={styles.bannerHeader}>
            <Text
              role="heading"
              aria-level={1}
              variant="screenTitle"
              color="onFill"
            >
              Leeway
            </Text>
            <Text variant="label" color="onFillSecondary">
              {dateText}
            </Text>
          </View>
          <View style={styles.bannerBody}>
            {model ? (
              <BannerView
                banner={model.banner}
                Timer={Timer}
                onOpenSource={() => onOpenSheet('source')}
              />
            ) : (
              <WelcomeHeadline />
            )}
          </View>
        </View>
        <View style={styles.body}>
          <Card style={styles.card}>
            {model ? (
              <CommuteControls
                model={model}
                isLocked={isLocked}
                onRecord={onRecord}
                onOpenSheet={onOpenSheet}
              />
            ) : (
              <WelcomeSteps onAddDestination={onAddDestination} />
            )}
          </Card>
        </View>
        <View style={styles.notices} onLayout={handleLayout}>
          {children}
        </View>
      </ScrollView>
      {isLocked && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </Screen>
  );
}
