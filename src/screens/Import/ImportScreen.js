import { ActionBar } from '../../components/ActionBar';
import { RestoreBackupCard } from '../../components/backup/RestoreBackupCard';
import { Button, ButtonRow } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScrollBody } from '../../components/Screen';
import {
  MAX_IMPORT_MEGABYTES,
  MAX_IMPORT_ROW_COUNT,
} from '../../config/limits';
import { formatNumber } from '../../utils/text';
import { ImportPreview } from './ImportPreview';
import { ImportSummary } from './ImportSummary';
import { ProgressBar } from './ProgressBar';
import { useImportFlow } from './useImportFlow';

const LIMITS = `${formatNumber(
  MAX_IMPORT_ROW_COUNT,
)} rows and ${MAX_IMPORT_MEGABYTES} MB`;

/** Each step mounts its own ScrollBody, so it starts at the top. */
function ImportStep({ flow }) {
  if (flow.file) {
    return <ImportPreview flow={flow} />;
  }
  if (flow.summary) {
    return <ImportSummary summary={flow.summary} />;
  }
  return (
    <ScrollBody>
      <EmptyState
        icon="FileDown"
        title="Bring in your equipment list"
        message={`Choose a CSV (UTF-8) or JSON file of up to ${LIMITS}, with a name and an asset tag for each item. You see a preview before anything is saved.`}
      />
      <RestoreBackupCard />
    </ScrollBody>
  );
}

export function ImportScreen({ navigation }) {
  const flow = useImportFlow(navigation);
  const { action, file, preview, summary } = flow;

  return (
    <Screen title="Import">
      <ImportStep key={file?.id} flow={flow} />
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
              variant={file || summary ? 'secondary' : 'primary'}
              isBusy={action.isBusy}
              onPress={flow.chooseFile}
            />
            {file && (
              <Button
                label="Confirm import"
                disabled={!preview?.items.length}
                onPress={flow.confirmImport}
              />
            )}
            {summary && <Button label="Done" onPress={flow.closeSummary} />}
          </ButtonRow>
        )}
      </ActionBar>
    </Screen>
  );
}
