import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faChevronUp } from '@fortawesome/free-solid-svg-icons/faChevronUp';
import { useState, type Ref } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import type { FormBinding } from '../../../components/fields/formBinding';
import { OptionList, type Option } from '../../../components/rows/OptionList';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import {
  TRAVEL_MODES,
  type ConfidenceLevel,
  type TravelMode,
} from '../../../domain/records/destination';
import type { TimeSettings } from '../../../domain/time/format';
import type { DestinationFormValues } from '../model/destinationForm';
import { useStyles } from '../screens/DestinationEditScreen.styles';
import { FieldGroupView } from './FieldGroup.view';
import { MinutesFieldView } from './MinutesField.view';
import { WeekdayTargetsView } from './WeekdayTargets.view';

const TRAVEL_MODE_LABELS: Record<TravelMode, string> = {
  drive: 'Drive',
  walk: 'Walk',
  transit: 'Public transport',
};

export interface MoreOptionsViewProps {
  form: FormBinding<DestinationFormValues>;
  timeSettings: TimeSettings;
  confidenceOptions: Option<ConfidenceLevel>[];
  hasRouteEstimator: boolean;
  /** A single destination is always the default, so it has no switch. */
  hasOtherDestinations: boolean;
}

export function MoreOptionsView({
  form,
  timeSettings,
  confidenceOptions,
  hasRouteEstimator,
  hasOtherDestinations,
  marginFieldRef,
}: MoreOptionsViewProps & { marginFieldRef?: Ref<View> }) {
  const styles = useStyles();
  const { values, errors, onChange } = form;
  const [isExpanded, setIsExpanded] = useState(false);
  // Set during render, so that the field is mounted before it is scrolled to.
  if (errors.arriveEarlyMin && !isExpanded) {
    setIsExpanded(true);
  }
  return (
    <>
      <Button
        variant="secondary"
        label="More options"
        icon={isExpanded ? faChevronUp : faChevronDown}
        isCompact
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <FieldGroupView
            title="How sure?"
            description="The surer you want to be, the earlier you set off."
          >
            <OptionList
              label="How sure?"
              options={confidenceOptions}
              selectedValue={values.confidenceLevel}
              onSelect={confidenceLevel => onChange({ confidenceLevel })}
            />
            <MinutesFieldView
              ref={marginFieldRef}
              form={form}
              name="arriveEarlyMin"
              label="Arrive early by … min"
              hint="Time to park, change or get a coffee."
            />
          </FieldGroupView>
          {values.weekdays.length > 0 && (
            <FieldGroupView
              title="Targets by weekday"
              description="For days that start earlier or later."
            >
              <WeekdayTargetsView form={form} timeSettings={timeSettings} />
            </FieldGroupView>
          )}
          {hasRouteEstimator && (
            <FieldGroupView
              title="Way of travel"
              description="Used for the map estimate only."
            >
              <View
                role="radiogroup"
                aria-label="Way of travel"
                style={styles.chips}
              >
                {TRAVEL_MODES.map(travelMode => (
                  <Chip
                    key={travelMode}
                    role="radio"
                    label={TRAVEL_MODE_LABELS[travelMode]}
                    isSelected={travelMode === values.travelMode}
                    onPress={() => onChange({ travelMode })}
                  />
                ))}
              </View>
            </FieldGroupView>
          )}
          {hasOtherDestinations && (
            <View style={styles.switchGroup}>
              <SwitchRow
                title="Default destination"
                description="The one that your widget shows."
                value={values.isDefault}
                onChange={isDefault => onChange({ isDefault })}
              />
            </View>
          )}
        </>
      )}
    </>
  );
}
