import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button, ButtonRow } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
} from '../../config/limits';
import { openInventory } from '../../shell/routing';
import { formatNumber } from '../../utils/text';
import { ColumnChooser } from './ColumnChooser';
import {
  DuplicatePolicyCard,
  PreviewNotices,
  ReportBody,
  SummaryCard,
} from './ImportReport';
import { ProgressBar } from './ProgressBar';
import { useImportFlow } from './useImportFlow';

const LIMITS = `${formatNumber(
  MAX_IMPORT_ROW_COUNT,
)} rows and ${MAX_IMPORT_MEGABYTES} MB`;

function ImportStep({ flow }) {
  const { file, preview, summary, duplicatePolicy } = flow;
  if (summary) {
    return (
      <SummaryCard
        summary={summary}
        errorCount={preview.errors.length}
        duplicatePolicy={duplicatePolicy}
      />
    );
  }
  if (!file) {
    return (
      <EmptyState
        icon="FileDown"
        title="Bring in your equipment list"
        message={`Choose a CSV (UTF-8) or JSON file of up to ${LIMITS}, with a name and an asset tag for each item. You see a preview before anything is saved.`}
      />
    );
  }
  return (
    <>
      <AppText variant="title" numberOfLines={2}>
        {file.fileName}
      </AppText>
      {preview && (
        <PreviewNotices preview={preview} isBackup={file.table.isBackup} />
      )}
      {preview?.existingCount > 0 && (
        <DuplicatePolicyCard
          existingCount={preview.existingCount}
          value={duplicatePolicy}
          onChange={flow.changeDuplicatePolicy}
        />
      )}
      <ColumnChooser
        headers={file.table.headers}
        columnMapping={flow.columnMapping}
        onChange={flow.changeColumns}
      />
    </>
  );
}

export function ImportScreen({ navigation }) {
  const flow = useImportFlow();
  const { action, file, preview, summary } = flow;
  const itemCount = preview?.items.length ?? 0;

  return (
    <Screen title="Import">
      <ReportBody errors={preview?.errors}>
        <ImportStep flow={flow} />
      </ReportBody>
      <ActionBar action={action}>
        {flow.progressLabel ? (
          <ProgressBar
            key={flow.progressLabel}
            ref={flow.progressRef}
            label={flow.progressLabel}
          />
        ) : (
          <ButtonRow>
            <Button
              label="Choose file"
              variant={file ? 'secondary' : 'primary'}
              onPress={flow.chooseFile}
            />
            {file && !summary && (
              <Button
                label="Confirm import"
                disabled={itemCount === 0}
                onPress={flow.confirmImport}
              />
            )}
            {summary && (
              <Button label="Done" onPress={() => openInventory(navigation)} />
            )}
          </ButtonRow>
        )}
      </ActionBar>
    </Screen>
  );
}
