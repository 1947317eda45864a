import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { RowLayout, type RowContent } from './RowLayout';

interface ActionRowProps extends RowContent {
  disabled?: boolean;
  onPress(): void;
}

export function ActionRow({ disabled, onPress, ...content }: ActionRowProps) {
  // A row with an overline is named by its content: label, then value.
  const hasOverline = content.overline !== undefined;
  return (
    <Touchable
      aria-label={hasOverline ? undefined : content.title}
      accessibilityHint={hasOverline ? undefined : content.description}
      disabled={disabled}
      onPress={onPress}
    >
      <RowLayout {...content}>
        <Icon icon={faChevronRight} size={14} />
      </RowLayout>
    </Touchable>
  );
}
