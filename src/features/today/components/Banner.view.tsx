import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { range } from 'es-toolkit/math/range';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { NO_SUGGESTION_TEXT } from '../../../domain/advice/adviceText';
import { MIN_TRIPS_FOR_ESTIMATE } from '../../../domain/advice/estimate';
import type { Instant } from '../../../domain/time/units';
import type {
  BannerModel,
  ProgressBanner,
  SuggestionBanner,
  TripBanner,
} from '../model/bannerModel';
import { useBannerStyles } from './Banner.styles';
import { ClockFigureView } from './ClockFigure.view';

export interface BannerViewProps {
  banner: BannerModel;
  Timer: ComponentType<{ departAt: Instant }>;
  onOpenSource(): void;
}

function Pill({ text, isUrgent }: { text: string; isUrgent: boolean }) {
  const styles = useBannerStyles();
  return (
    <View style={[styles.pill, isUrgent && styles.urgentPill]}>
      <Text
        variant="strong"
        color={isUrgent ? 'warning' : 'onFill'}
        align="center"
      >
        {text}
      </Text>
    </View>
  );
}

function Suggestion({
  banner,
  onOpenSource,
}: {
  banner: SuggestionBanner;
  onOpenSource(): void;
}) {
  const styles = useBannerStyles();
  return (
    <>
      <Text color="onFillSecondary" align="center">
        {banner.caption}
      </Text>
      <ClockFigureView clockTime={banner.leaveTime} color="onFill" />
      {banner.countdown !== null && (
        <Pill text={banner.countdown} isUrgent={banner.isDue} />
      )}
      <Touchable
        accessibilityHint="Shows what this time is based on"
        onPress={onOpenSource}
        style={styles.sourceButton}
      >
        <Text variant="label" color="onFillSecondary">
          {banner.sourceLabel}
        </Text>
        <Icon icon={faCircleInfo} size={15} color="onFillSecondary" />
      </Touchable>
      {banner.footnote !== null && (
        <Text variant="note" color="onFill" align="center">
          {banner.footnote}
        </Text>
      )}
    </>
  );
}

function Progress({ recordedCount }: ProgressBanner) {
  const styles = useBannerStyles();
  return (
    <>
      <Text variant="figure" color="onFill" align="center">
        {NO_SUGGESTION_TEXT}
      </Text>
      <View style={styles.progress}>
        {range(MIN_TRIPS_FOR_ESTIMATE).map(index => (
          <View
            key={index}
            style={[styles.step, index < recordedCount && styles.completedStep]}
          />
        ))}
      </View>
      <Text variant="label" color="onFillSecondary">
        {`${recordedCount} of ${MIN_TRIPS_FOR_ESTIMATE} recorded`}
      </Text>
    </>
  );
}

function TripProgress({
  banner,
  Timer,
}: { banner: TripBanner } & Pick<BannerViewProps, 'Timer'>) {
  const styles = useBannerStyles();
  return (
    <>
      <Text color="onFillSecondary" align="center">
        {banner.caption}
      </Text>
      <Timer departAt={banner.departAt} />
      {banner.outlookText !== null && (
        <Pill text={banner.outlookText} isUrgent={banner.isLate} />
      )}
      <Text
        variant="label"
        color="onFillSecondary"
        align="center"
        style={styles.departure}
      >
        {banner.departureText}
      </Text>
    </>
  );
}

export function BannerView({ banner, Timer, onOpenSource }: BannerViewProps) {
  return (
    <View style={useBannerStyles().content}>
      {banner.kind === 'suggestion' && (
        <Suggestion banner={banner} onOpenSource={onOpenSource} />
      )}
      {banner.kind === 'progress' && <Progress {...banner} />}
      {banner.kind === 'trip' && <TripProgress banner={banner} Timer={Timer} />}
    </View>
  );
}
