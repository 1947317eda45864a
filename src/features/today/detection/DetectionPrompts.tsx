import { useShallow } from 'zustand/react/shallow';
import { useActionRunner } from '../../../components/hooks/useActionRunner';
import { useOverlays } from '../../../components/overlays/overlayState';
import { formatPrompt } from '../../../domain/detection/promptText';
import { getDurationMinutes } from '../../../domain/records/trip';
import { formatDuration } from '../../../domain/time/format';
import {
  dismissCandidate,
  saveCandidate,
  SHORT_ARRIVAL_MESSAGE,
} from '../../../store/location/candidateActions';
import { selectPendingCandidates } from '../../../store/location/detectionSelectors';
import { useAppState } from '../../../store/storeContext';
import { DetectionPromptView } from './DetectionPrompt.view';

export function DetectionPrompts() {
  const runAction = useActionRunner();
  const { showToast } = useOverlays();
  const digests = useAppState(state => state.digests);
  const timeSettings = useAppState(state => state.timeSettings);
  const candidates = useAppState(
    useShallow(state => selectPendingCandidates(state, state.currentMinute)),
  );

  async function savePrompt(candidateId: string): Promise<void> {
    const outcome = await runAction(transaction =>
      saveCandidate(transaction, candidateId),
    );
    const result = outcome.isSaved ? outcome.result : null;
    if (result?.outcome === 'tooShort') {
      showToast({ tone: 'warning', message: SHORT_ARRIVAL_MESSAGE });
    } else if (result?.outcome === 'closed' && !result.trip.excluded) {
      const duration = formatDuration(getDurationMinutes(result.trip));
      showToast({ tone: 'success', message: `Trip saved: ${duration}` });
    }
  }

  // Newest first: saving an arrival also resolves the departure before it.
  return [...candidates]
    .reverse()
    .map(candidate => (
      <DetectionPromptView
        key={candidate.id}
        {...formatPrompt(candidate, digests, timeSettings)}
        onSave={() => savePrompt(candidate.id)}
        onDismiss={() =>
          runAction(transaction => dismissCandidate(transaction, candidate.id))
        }
      />
    ));
}
