import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { RowCard } from '../../../components/Card';
import { NoteRow } from '../../../components/rows/NoteRow';
import { SwitchRow } from '../../../components/rows/SwitchRow';

export interface WidgetSectionViewProps {
  followsNextCommute: boolean;
  /** Null without destinations. */
  defaultDestinationName: string | null;
  onToggle(followsNextCommute: boolean): void;
}

export function WidgetSectionView({
  followsNextCommute,
  defaultDestinationName,
  onToggle,
}: WidgetSectionViewProps) {
  const description = followsNextCommute
    ? 'Shows whichever is due next'
    : `Always shows ${defaultDestinationName ?? 'your default destination'}`;
  return (
    <RowCard>
      <SwitchRow
        icon={faRoute}
        title="Next commute on widget"
        description={description}
        value={followsNextCommute}
        onChange={onToggle}
      />
      <NoteRow>
        To add the widget, touch and hold your home screen, open the widgets and
        choose Leeway.
      </NoteRow>
    </RowCard>
  );
}
