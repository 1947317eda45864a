import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { Notice } from '../../../components/Notice';

interface DetectionPromptViewProps {
  title: string;
  body: string;
  onSave(): void;
  onDismiss(): void;
}

export function DetectionPromptView({
  title,
  body,
  onSave,
  onDismiss,
}: DetectionPromptViewProps) {
  return (
    <Notice
      tone="info"
      icon={faLocationDot}
      title={title}
      message={body}
      actions={[
        { label: 'Save', onPress: onSave },
        { label: 'Dismiss', onPress: onDismiss },
      ]}
    />
  );
}
