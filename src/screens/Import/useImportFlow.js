import { useCallback, useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { listUnmappedFields } from '../../domain/itemFields';
import { useAction } from '../../hooks/useAction';
import { useOperations } from '../../hooks/useRuntime';
import { openInventory } from '../../shell/routing';
import { showErrorToast, showToast } from '../../shell/toasts';
import { selectImportSummary } from '../../store/deviceSlice';
import { createId } from '../../utils/ids';

function isComplete(columnMapping) {
  return listUnmappedFields(columnMapping).length === 0;
}

/** The steps of an import: a `file`, its `preview`, then the `summary`. */
export function useImportFlow(navigation) {
  const operations = useOperations();
  const action = useAction();
  const summary = useSelector(selectImportSummary);
  const progressRef = useRef(null);
  const [state, setState] = useState({});
  const [duplicatePolicy, setDuplicatePolicy] = useState('skip');
  const { file, columnMapping, preview, isChecking, isImporting } = state;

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

  /** `previousPreview` stays until it is replaced, so the columns do not move. */
  function checkRows(nextFile, mapping, previousPreview) {
    setState({
      file: nextFile,
      columnMapping: mapping,
      ...(isComplete(mapping) && {
        isChecking: true,
        preview: previousPreview,
      }),
    });
  }

  async function chooseFile() {
    try {
      const pickedFile = await operations.pickInventoryFile();
      if (pickedFile) {
        const { columnMapping: mapping } = pickedFile.table;
        checkRows({ ...pickedFile, id: createId() }, mapping);
        operations.dismissImportSummary();
      }
    } catch (error) {
      // The refusal must not appear to be about the previous file.
      setState({});
      operations.dismissImportSummary();
      throw error;
    }
  }

  async function confirmImport() {
    setState({ ...state, isImporting: true });
    try {
      await operations.importItems({
        items: preview.items,
        duplicatePolicy,
        onProgress: reportProgress,
        source: {
          fileName: file.fileName,
          titleCount: file.table.titleCount,
          errors: preview.errors,
        },
      });
    } catch (error) {
      setState(state);
      throw error;
    }
    setState({});
    if (!navigation.isFocused()) {
      showToast('Import finished. Open Import to see the summary.');
    }
  }

  function closeSummary() {
    openInventory(navigation);
    operations.dismissImportSummary();
  }

  return {
    ...state,
    summary: file ? null : summary,
    action,
    duplicatePolicy,
    progressRef,
    progressLabel:
      (isChecking && 'Checking rows') || (isImporting && 'Importing'),
    chooseFile: () => action.runTask(chooseFile),
    confirmImport: () => action.runTask(confirmImport),
    closeSummary,
    changeColumns: mapping => !isImporting && checkRows(file, mapping, preview),
    changeDuplicatePolicy: policy => !isImporting && setDuplicatePolicy(policy),
  };
}
