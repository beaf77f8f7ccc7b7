import type { ImportOptions, ImportResult } from '@standfast/domain';
import { useState, type ReactNode } from 'react';
import { useCommitImport, useOpenImportFile } from '../../hooks/asset-import';
import type { ImportFile } from '../../services/spreadsheets/asset-import';
import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import { useImportForm } from './useImportForm';

interface Preview {
  options: ImportOptions;
  result: ImportResult;
}

/** The steps that follow the choice of a file. The form outlives its step, so going back keeps its values. */
function FileImport({
  file,
  onChangeFile,
}: {
  file: ImportFile;
  onChangeFile: () => void;
}): ReactNode {
  const form = useImportForm(file);
  const [preview, setPreview] = useState<Preview | null>(null);
  const [uploadedFraction, setUploadedFraction] = useState(0);
  const commitImport = useCommitImport();

  if (!preview) {
    return (
      <ColumnsStep
        file={file}
        form={form}
        onChangeFile={onChangeFile}
        onPreview={(options, result) => setPreview({ options, result })}
      />
    );
  }
  if (commitImport.isSuccess) {
    return <ResultStep result={commitImport.data} />;
  }

  const { options, result } = preview;
  const changeCount = result.createdCount + result.updatedCount;
  if (commitImport.isPending) {
    return (
      <ProgressStep
        changeCount={changeCount}
        uploadedFraction={uploadedFraction}
      />
    );
  }
  return (
    <PreviewStep
      result={result}
      changeCount={changeCount}
      importError={commitImport.error}
      onBack={() => {
        commitImport.reset();
        setPreview(null);
      }}
      onConfirm={() => {
        setUploadedFraction(0);
        commitImport.mutate({
          document: file.document,
          options,
          onUploadProgress: setUploadedFraction,
        });
      }}
    />
  );
}

export function AssetImportScreen(): ReactNode {
  const openFile = useOpenImportFile();
  return openFile.data ? (
    <FileImport file={openFile.data} onChangeFile={openFile.reset} />
  ) : (
    <FileStep
      error={openFile.error}
      isOpening={openFile.isPending}
      onChooseFile={openFile.mutate}
    />
  );
}
