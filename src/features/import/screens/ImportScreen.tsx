import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useState } from 'react';
import { useProgressTask } from '../../../components/hooks/useProgressTask';
import type { DateOrder } from '../../../domain/csv/dateCell';
import { useStore } from '../../../store/storeContext';
import {
  pickTextFile,
  type TextFile,
} from '../../../store/transfer/pickedFile';
import { useImportPreview } from '../hooks/useImportPreview';
import { ImportScreenView } from './ImportScreen.view';
import { PreviewForm } from './PreviewForm';

export function ImportScreen({ route }: StaticScreenProps<{ file: TextFile }>) {
  const navigation = useNavigation();
  const { files } = useStore().services;
  const [file, setFile] = useState(route.params.file);
  const [dateOrder, setDateOrder] = useState<DateOrder | null>(null);
  const state = useImportPreview(file.text, dateOrder);
  const { runTask } = useProgressTask({
    pickImport: 'This file cannot be imported',
  });

  function chooseFile(): void {
    runTask('pickImport', async () => {
      const pickedFile = await pickTextFile(files, 'csv');
      if (pickedFile) {
        setDateOrder(null);
        setFile(pickedFile);
      }
    });
  }

  const handlers = {
    onChooseFile: chooseFile,
    onBack: () => navigation.goBack(),
  };
  return state.status === 'read' ? (
    <PreviewForm
      {...handlers}
      fileName={file.fileName}
      preview={state}
      onChangeDateOrder={dateOrder && (() => setDateOrder(null))}
    />
  ) : (
    <ImportScreenView
      {...handlers}
      state={state}
      onSelectDateOrder={setDateOrder}
    />
  );
}
