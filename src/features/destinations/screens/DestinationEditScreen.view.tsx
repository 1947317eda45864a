import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faMapLocationDot } from '@fortawesome/free-solid-svg-icons/faMapLocationDot';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { TimeField } from '../../../components/fields/TimeField';
import { useScrollToError } from '../../../components/fields/useScrollToError';
import { EditorHeader } from '../../../components/layout/EditorHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Notice, type NoticeProps } from '../../../components/Notice';
import { ActionRow } from '../../../components/rows/ActionRow';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { MIN_TRIPS_FOR_ESTIMATE } from '../../../domain/advice/estimate';
import { FieldGroupView } from '../components/FieldGroup.view';
import { MinutesFieldView } from '../components/MinutesField.view';
import {
  MoreOptionsView,
  type MoreOptionsViewProps,
} from '../components/MoreOptions.view';
import { WeekdayPickerView } from '../components/WeekdayPicker.view';
import { describePins, listTargetExceptions } from '../model/destinationText';
import { useStyles } from './DestinationEditScreen.styles';

const VALIDATED_FIELD_NAMES = [
  'name',
  'weekdays',
  'reminderLeadMin',
  'manualEstimateMin',
  'arriveEarlyMin',
] as const;

export interface DestinationEditScreenViewProps extends MoreOptionsViewProps {
  title: string;
  /** Why a reminder that is turned on would not arrive. */
  reminderNotice: NoticeProps | null;
  onEditPins(): void;
  onToggleReminder(isOn: boolean): void;
  onSave(): void;
  /** Omitted for a new destination. */
  onDelete?(): void;
  onBack(): void;
}

export function DestinationEditScreenView({
  title,
  reminderNotice,
  onEditPins,
  onToggleReminder,
  onSave,
  onDelete,
  onBack,
  ...options
}: DestinationEditScreenViewProps) {
  const styles = useStyles();
  const { form, timeSettings, hasRouteEstimator } = options;
  const { values, errors, onChange } = form;
  const { scrollRef, contentRef, getFieldRef } = useScrollToError(
    form,
    VALIDATED_FIELD_NAMES,
  );
  const exceptionsText = listTargetExceptions(values, timeSettings).join(', ');
  return (
    <Screen surface="card">
      <EditorHeader title={title} onBack={onBack} onSave={onSave} />
      <ScrollBody ref={scrollRef}>
        <View ref={contentRef} style={styles.fields}>
          <View ref={getFieldRef('name')}>
            <TextField
              label="Name"
              placeholder="Office, gym…"
              autoCapitalize="words"
              returnKeyType="done"
              value={values.name}
              error={errors.name?.message}
              onChangeText={name => onChange({ name })}
            />
          </View>
          <TimeField
            label="Target arrival"
            value={values.targetArrival}
            hint={exceptionsText ? `Except ${exceptionsText}` : undefined}
            uses24HourClock={timeSettings.uses24HourClock}
            onChange={targetArrival => onChange({ targetArrival })}
          />
          <View ref={getFieldRef('weekdays')}>
            <WeekdayPickerView
              weekdays={values.weekdays}
              firstWeekday={timeSettings.firstWeekday}
              error={errors.weekdays?.message}
              onChange={weekdays => onChange({ weekdays })}
            />
          </View>
          <View style={styles.switchGroup}>
            <SwitchRow
              icon={faBell}
              title="Reminder"
              value={values.reminderOn}
              onChange={onToggleReminder}
            />
            {values.reminderOn && reminderNotice && (
              <Notice {...reminderNotice} />
            )}
            <MinutesFieldView
              ref={getFieldRef('reminderLeadMin')}
              form={form}
              name="reminderLeadMin"
              label="Lead minutes"
              hint="How long before the leave time to remind you."
            />
          </View>
          <FieldGroupView
            title="A leave time from day one"
            description={`Your own trips take over once you have ${MIN_TRIPS_FOR_ESTIMATE}.`}
          >
            <MinutesFieldView
              ref={getFieldRef('manualEstimateMin')}
              form={form}
              name="manualEstimateMin"
              label="Usually takes about … min"
              placeholder="Optional"
              hint="Your best guess, door to door."
            />
            <ActionRow
              icon={faMapLocationDot}
              title="Pins"
              description={describePins(values, hasRouteEstimator)}
              onPress={onEditPins}
            />
          </FieldGroupView>
          <MoreOptionsView
            {...options}
            marginFieldRef={getFieldRef('arriveEarlyMin')}
          />
          {onDelete && (
            <Button
              variant="dangerTint"
              icon={faTrashCan}
              label="Delete destination"
              isCompact
              onPress={onDelete}
            />
          )}
        </View>
      </ScrollBody>
    </Screen>
  );
}
