import { useMemo } from 'react';
import { useEditorForm } from '../../../components/hooks/useEditorForm';
import { planImport } from '../../../domain/csv/importPlan';
import { useAppState } from '../../../store/storeContext';
import type { ImportPreview } from '../../../store/transfer/importPreview';
import { useImportRunner } from '../hooks/useImportRunner';
import {
  choiceSchema,
  createChoiceValues,
  toDestinationChoice,
} from '../model/choiceForm';
import { createPreviewModel } from '../model/previewModel';
import { PreviewFormView, type PreviewFormViewProps } from './PreviewForm.view';

interface PreviewFormProps extends Pick<
  PreviewFormViewProps,
  'fileName' | 'onChangeDateOrder' | 'onChooseFile' | 'onBack'
> {
  preview: ImportPreview;
}

export function PreviewForm({ preview, ...viewProps }: PreviewFormProps) {
  const { analysis, destinations, trips } = preview;
  const timeSettings = useAppState(state => state.timeSettings);
  const { progress, startImport } = useImportRunner();
  const { form, handleSubmit } = useEditorForm(
    choiceSchema,
    createChoiceValues(analysis, destinations),
  );
  const { selection, name, targetArrival } = form.values;
  // Planning is linear in the file, and each progress step renders again.
  const model = useMemo(() => {
    const choice = toDestinationChoice({ selection, name, targetArrival });
    const plan = planImport(preview.analysis, preview.destinations, choice);
    return createPreviewModel(preview, plan, timeSettings);
  }, [preview, selection, name, targetArrival, timeSettings]);

  const submitImport = handleSubmit(values =>
    startImport({
      fileName: viewProps.fileName,
      trips,
      choice: toDestinationChoice(values),
    }),
  );
  return (
    <PreviewFormView
      {...viewProps}
      model={model}
      unnamedTripCount={analysis.unnamedTrips.length}
      hasNamedTrips={analysis.namedTrips.size > 0}
      destinations={destinations}
      form={form}
      uses24HourClock={timeSettings.uses24HourClock}
      progress={progress}
      onImport={() => submitImport()}
    />
  );
}
