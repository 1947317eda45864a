import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { OptionList } from '../../../components/rows/OptionList';
import type { Commute } from '../../../domain/advice/commute';
import { formatClockTime, formatDatePhrase } from '../../../domain/time/format';
import type { TimeContext } from '../model/timeContext';

export interface DestinationSheetViewProps {
  commutes: Commute[];
  selectedId: string;
  time: TimeContext;
  onSelect(destinationId: string): void;
  onAdd(): void;
  onClose(): void;
}

export function DestinationSheetView({
  commutes,
  selectedId,
  time,
  onSelect,
  onAdd,
  onClose,
}: DestinationSheetViewProps) {
  const options = commutes.map(({ destination, date, targetAt }) => ({
    value: destination.id,
    title: destination.name,
    description: `By ${formatClockTime(targetAt, time)} ${formatDatePhrase(date, time.today)}`,
  }));
  return (
    <Sheet title="Where to?" onClose={onClose}>
      <OptionList
        label="Destination"
        options={options}
        selectedValue={selectedId}
        onSelect={onSelect}
      />
      <Button
        variant="secondary"
        icon={faPlus}
        label="Add destination"
        onPress={onAdd}
      />
    </Sheet>
  );
}
