import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import { RowCard } from '../../../components/Card';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';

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
    <Section title="Widget">
      <RowCard>
        <SwitchRow
          icon={faRoute}
          title="Follow the next commute"
          description={description}
          value={followsNextCommute}
          onChange={onToggle}
        />
      </RowCard>
      <Text variant="note" color="textSecondary">
        To add the widget, touch and hold your home screen, open the list of
        widgets and choose Leeway.
      </Text>
    </Section>
  );
}
