import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { DateField } from '../../../components/fields/DateField';
import { FieldMessage } from '../../../components/fields/FieldMessage';
import type { FormBinding } from '../../../components/fields/formBinding';
import { TextField } from '../../../components/fields/TextField';
import { TimeField } from '../../../components/fields/TimeField';
import { useScrollToError } from '../../../components/fields/useScrollToError';
import { EditorHeader } from '../../../components/layout/EditorHeader';
import { Screen } from '../../../components/layout/Screen';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { Notice, type NoticeProps } from '../../../components/Notice';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { Text } from '../../../components/Text';
import type { Destination } from '../../../domain/records/destination';
import { MAX_NOTE_LENGTH } from '../../../domain/records/trip';
import type { LocalDate } from '../../../domain/time/calendar';
import { formatDuration } from '../../../domain/time/format';
import { moveDepartureDate, type TripFormValues } from '../model/tripForm';
import { useStyles } from './TripEditScreen.styles';

const VALIDATED_FIELD_NAMES = ['departure', 'arrival', 'note'] as const;

export interface TripEditScreenViewProps {
  title: string;
  form: FormBinding<TripFormValues>;
  destinations: Pick<Destination, 'id' | 'name'>[];
  /** Null while the times do not form a valid trip. */
  durationMinutes: number | null;
  maxDate: LocalDate;
  uses24HourClock: boolean;
  isInOtherTimeZone: boolean;
  statusNotice: NoticeProps | null;
  overlapNotice: NoticeProps | null;
  onSave(): void;
  /** Omitted for a new trip. */
  onDelete?(): void;
  onBack(): void;
}

export function TripEditScreenView({
  title,
  form,
  destinations,
  durationMinutes,
  maxDate,
  uses24HourClock,
  isInOtherTimeZone,
  statusNotice,
  overlapNotice,
  onSave,
  onDelete,
  onBack,
}: TripEditScreenViewProps) {
  const styles = useStyles();
  const { values, errors, onChange } = form;
  const { departure, arrival } = values;
  const { scrollRef, contentRef, getFieldRef } = useScrollToError(
    form,
    VALIDATED_FIELD_NAMES,
  );
  return (
    <Screen surface="card">
      <EditorHeader title={title} onBack={onBack} onSave={onSave} />
      <ScrollBody ref={scrollRef}>
        <View ref={contentRef} style={styles.fields}>
          {statusNotice && <Notice {...statusNotice} />}
          <View ref={getFieldRef('departure')}>
            <View style={styles.dateTime}>
              <DateField
                label="Departure date"
                value={departure.date}
                maxDate={maxDate}
                onChange={date => onChange(moveDepartureDate(values, date))}
                style={styles.date}
              />
              <TimeField
                label="Departure time"
                value={departure.time}
                uses24HourClock={uses24HourClock}
                onChange={time =>
                  onChange({ departure: { ...departure, time } })
                }
                style={styles.time}
              />
            </View>
            <FieldMessage error={errors.departure?.message} />
          </View>
          <View ref={getFieldRef('arrival')}>
            <View style={styles.dateTime}>
              <DateField
                label="Arrival date"
                value={arrival.date}
                maxDate={maxDate}
                onChange={date => onChange({ arrival: { ...arrival, date } })}
                style={styles.date}
              />
              <TimeField
                label="Arrival time"
                value={arrival.time}
                uses24HourClock={uses24HourClock}
                onChange={time => onChange({ arrival: { ...arrival, time } })}
                style={styles.time}
              />
            </View>
            <FieldMessage
              error={errors.arrival?.message}
              hint={
                isInOtherTimeZone
                  ? 'Times are in the time zone where this trip was recorded.'
                  : undefined
              }
            />
          </View>
          <View accessible style={styles.duration}>
            <Text variant="label" color="textLabel">
              Duration
            </Text>
            <Text variant="strong" color="accent">
              {durationMinutes === null
                ? 'Check the times'
                : formatDuration(durationMinutes)}
            </Text>
          </View>
          {overlapNotice && <Notice {...overlapNotice} />}
          <View>
            <Text variant="caption" color="textLabel" style={styles.groupLabel}>
              Destination
            </Text>
            <View
              role="radiogroup"
              aria-label="Destination"
              style={styles.chips}
            >
              {destinations.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="radio"
                  label={name}
                  isSelected={id === values.destinationId}
                  onPress={() => onChange({ destinationId: id })}
                />
              ))}
            </View>
          </View>
          <View ref={getFieldRef('note')}>
            <TextField
              label="Note"
              placeholder="Roadworks, missed the bus…"
              multiline
              value={values.note}
              hint={`${[...values.note].length} of ${MAX_NOTE_LENGTH} characters`}
              error={errors.note?.message}
              onChangeText={note => onChange({ note })}
            />
          </View>
          <SwitchRow
            title="Exclude from stats"
            description="Stays in history, but does not affect your leave time."
            value={values.excluded}
            onChange={excluded => onChange({ excluded })}
          />
          {onDelete && (
            <Button
              variant="dangerTint"
              icon={faTrashCan}
              label="Delete trip"
              isCompact
              onPress={onDelete}
            />
          )}
        </View>
      </ScrollBody>
    </Screen>
  );
}
