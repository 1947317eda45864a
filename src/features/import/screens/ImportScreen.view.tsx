import { faFileCircleXmark } from '@fortawesome/free-solid-svg-icons/faFileCircleXmark';
import { RowCard } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAnnouncement } from '../../../components/useAnnouncement';
import type { DateOrder } from '../../../domain/csv/dateCell';
import { DateOrderQuestionView } from '../components/DateOrderQuestion.view';
import type { ReadingState } from '../model/readingState';

export interface ImportScreenViewProps {
  state: ReadingState;
  onSelectDateOrder(dateOrder: DateOrder): void;
  onChooseFile(): void;
  onBack(): void;
}

/** The Import screen before there is a preview. */
export function ImportScreenView({
  state,
  onSelectDateOrder,
  onChooseFile,
  onBack,
}: ImportScreenViewProps) {
  useAnnouncement(state.status === 'failed' ? state.message : undefined);
  return (
    <Screen>
      <ScreenHeader title="Import trips" onBack={onBack} />
      <ScrollBody>
        {state.status === 'reading' && (
          <RowCard>
            <ProgressBar label="Reading the file" percent={state.percent} />
          </RowCard>
        )}
        {state.status === 'ambiguousDates' && (
          <DateOrderQuestionView
            example={state.example}
            onSelect={onSelectDateOrder}
          />
        )}
        {state.status === 'failed' && (
          <EmptyState
            icon={faFileCircleXmark}
            tone="danger"
            title="This file cannot be imported"
            message={state.message}
            action={{ label: 'Choose another file', onPress: onChooseFile }}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
