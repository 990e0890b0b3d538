import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { ImportIntro } from './ImportIntro';
import { ImportPreview } from './ImportPreview';
import { ImportResult } from './ImportResult';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useServices';

/** Leads through the three steps of an import: choosing a file, its preview, and the result. */
export function ImportScreen({ navigation }) {
  const { documentPicker } = useDevice();
  const [file, setFile] = useState(null);
  const [result, setResult] = useState(null);

  const [pickFile, isPicking] = useAction(async () => {
    const pickedFile = await documentPicker.pickSpreadsheet();
    if (pickedFile) {
      setFile({ ...pickedFile, id: randomUUID() });
      setResult(null);
    }
  });

  if (result) {
    return <ImportResult result={result} onPickFile={pickFile} onDone={() => navigation.goBack()} />;
  }
  if (file) {
    return <ImportPreview key={file.id} file={file} onPickFile={pickFile} onApplied={setResult} />;
  }
  return <ImportIntro onPickFile={pickFile} isPicking={isPicking} />;
}
