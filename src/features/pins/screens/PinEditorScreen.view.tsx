import type { ComponentType } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EditorHeader } from '../../../components/layout/EditorHeader';
import { Screen } from '../../../components/layout/Screen';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { PinFields } from '../../../domain/records/destination';
import type { Coordinate } from '../../../domain/records/pin';
import type { MapMarker, PinMapProps, PinRole } from '../../../services/pinMap';
import { resolveColor } from '../../../theme/colorRole';
import type { Palette } from '../../../theme/palette';
import { useTheme } from '../../../theme/theme';
import { SPACING } from '../../../theme/tokens';
import {
  PinControls,
  type PinControlsProps,
} from '../components/PinControls.view';
import { RadiusStepper } from '../components/RadiusStepper.view';
import { RoleSelector } from '../components/RoleSelector.view';
import { getLongPressRole } from '../model/editorState';
import {
  getDisplayLabel,
  getPin,
  hasOverlappingCircles,
  PIN_ROLES,
} from '../model/pinDraft';
import { describePins, getMapHint, getPrivacyNote } from '../model/pinText';
import { ROLE_COLORS } from '../model/roleColors';
import { useStyles } from './PinEditorScreen.styles';

interface PinEditorScreenViewProps extends PinControlsProps {
  PinMap: ComponentType<PinMapProps> | null;
  hasRouting: boolean;
  onSelectRole(role: PinRole): void;
  onPlacePin(role: PinRole, coordinate: Coordinate): void;
  onChangeRadius(radiusM: number): void;
  onBack(): void;
  onDone(): void;
}

function listMarkers(pins: PinFields, colors: Palette): MapMarker[] {
  return PIN_ROLES.flatMap(role => {
    const pin = getPin(pins, role);
    const color = resolveColor(colors, ROLE_COLORS[role]);
    return pin
      ? { ...pin, role, label: getDisplayLabel(pin, role), color }
      : [];
  });
}

export function PinEditorScreenView({
  PinMap,
  hasRouting,
  onSelectRole,
  onPlacePin,
  onChangeRadius,
  onBack,
  onDone,
  ...controlProps
}: PinEditorScreenViewProps) {
  const styles = useStyles();
  const { colors, colorScheme, hasLargeText } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.sm;
  const { state } = controlProps;
  const { pins, selectedRole, locatingRole, error } = state;
  useAnnouncement(locatingRole || error ? undefined : describePins(pins));

  const hint = <Text variant="caption">{getMapHint(state)}</Text>;
  return (
    <Screen surface="card">
      <EditorHeader
        title="Pins"
        saveLabel="Done"
        onBack={onBack}
        onSave={onDone}
      />
      {/* On iOS the keyboard would cover the whole panel. `Screen` pads Android. */}
      <KeyboardAvoidingView
        behavior={Platform.OS === 'ios' ? 'padding' : undefined}
        style={styles.body}
      >
        {PinMap && (
          <View style={styles.map}>
            <PinMap
              markers={listMarkers(pins, colors)}
              radiusM={pins.geofenceRadiusM}
              colorScheme={colorScheme}
              onLongPress={coordinate =>
                onPlacePin(getLongPressRole(state), coordinate)
              }
              onMarkerDragEnd={onPlacePin}
            />
            {!hasLargeText && (
              <View style={styles.hintArea}>
                <View style={styles.hint}>{hint}</View>
              </View>
            )}
          </View>
        )}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={PinMap && styles.panelBelowMap}
          contentContainerStyle={[styles.panelContent, { paddingBottom }]}
        >
          {PinMap && hasLargeText && hint}
          {!PinMap && (
            <Notice
              tone="info"
              title="No map on this phone"
              message="Set each pin with your position while you are at that place."
            />
          )}
          <RoleSelector
            pins={pins}
            selectedRole={selectedRole}
            onSelect={onSelectRole}
          />
          <PinControls {...controlProps} />
          <RadiusStepper
            radiusM={pins.geofenceRadiusM}
            onChange={onChangeRadius}
          />
          {hasOverlappingCircles(pins) && (
            <Notice
              tone="warning"
              title="These pins are very close"
              message="Detection cannot tell them apart. Move one, or choose a smaller radius."
            />
          )}
          <Text variant="caption" color="textSecondary">
            {getPrivacyNote(hasRouting)}
          </Text>
        </ScrollView>
      </KeyboardAvoidingView>
    </Screen>
  );
}
