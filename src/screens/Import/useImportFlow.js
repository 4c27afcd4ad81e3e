import { useCallback, useEffect, useRef, useState } from 'react';
import { listUnmappedFields } from '../../domain/itemFields';
import { useAction } from '../../hooks/useAction';
import { useOperations } from '../../hooks/useRuntime';
import { showErrorToast } from '../../shell/toasts';

/** The steps of an import: a `file`, its `preview`, then the `summary`. */
export function useImportFlow() {
  const operations = useOperations();
  const action = useAction();
  const progressRef = useRef(null);
  const [state, setState] = useState({});
  const [duplicatePolicy, setDuplicatePolicy] = useState('skip');
  const { file, columnMapping, preview, isImporting } = state;
  const isChecking =
    Boolean(file) && !preview && listUnmappedFields(columnMapping).length === 0;

  const reportProgress = useCallback(
    fraction => progressRef.current?.setFraction(fraction),
    [],
  );

  useEffect(() => {
    if (!isChecking) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    operations
      .previewImport({
        table: file.table,
        columnMapping,
        onProgress: reportProgress,
        signal,
      })
      .then(
        result => ({ file, columnMapping, preview: result }),
        error => {
          showErrorToast(error);
          return {};
        },
      )
      .then(nextState => !signal.aborted && setState(nextState));
    return () => controller.abort();
  }, [isChecking, operations, file, columnMapping, reportProgress]);

  async function chooseFile() {
    try {
      const pickedFile = await operations.pickInventoryFile();
      if (pickedFile) {
        setState({
          file: pickedFile,
          columnMapping: pickedFile.table.columnMapping,
        });
      }
    } catch (error) {
      // The refusal must not appear to be about the previous file.
      setState({});
      throw error;
    }
  }

  async function confirmImport() {
    let summary;
    setState({ ...state, isImporting: true });
    try {
      summary = await operations.importItems({
        items: preview.items,
        duplicatePolicy,
        onProgress: reportProgress,
      });
    } finally {
      setState({ ...state, summary });
    }
  }

  return {
    ...state,
    action,
    duplicatePolicy,
    progressRef,
    progressLabel:
      (isChecking && 'Checking rows') || (isImporting && 'Importing'),
    chooseFile: () => action.runTask(chooseFile),
    confirmImport: () => action.runTask(confirmImport),
    changeColumns: mapping =>
      !isImporting && setState({ file, columnMapping: mapping }),
    changeDuplicatePolicy: policy => !isImporting && setDuplicatePolicy(policy),
  };
}
