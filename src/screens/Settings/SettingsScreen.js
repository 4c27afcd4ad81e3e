import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/buttons';
import { Card } from '../../components/Card';
import { Screen, ScrollBody } from '../../components/Screen';
import { settingsSchema } from '../../domain/schemas';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useLastBackupLabel } from '../../hooks/useLastBackupLabel';
import { useOperations } from '../../hooks/useRuntime';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { showToast } from '../../shell/toasts';
import { selectSettings } from '../../store/deviceSlice';
import { PermissionsCard } from './PermissionsCard';
import { PreferencesCard } from './PreferencesCard';

function createFirstConfirmation(lastBackupLabel) {
  return {
    title: 'Delete all data?',
    message: `Every item, loan, sheet, signature and setting on this device will be deleted. If you may need them, use "Back up everything" on Export first.\n\n${lastBackupLabel}`,
    confirmLabel: 'Continue',
    isDestructive: true,
  };
}

// The buttons swap sides, so even a slow second tap on Continue cannot delete.
const SECOND_CONFIRMATION = {
  title: "This can't be undone",
  message: 'LendTag keeps no other copy. Delete everything now?',
  confirmLabel: 'Delete everything',
  isDestructive: true,
  isConfirmFirst: true,
};

export function SettingsScreen() {
  const operations = useOperations();
  const { confirmAction } = useDialogs();
  const action = useAction();
  const settings = useSelector(selectSettings);
  const lastBackupLabel = useLastBackupLabel();
  const form = useForm({
    values: { ...settings, defaultLoanDays: String(settings.defaultLoanDays) },
    resetOptions: { keepDirtyValues: true },
    resolver: yupResolver(settingsSchema),
  });
  const { dirtyFields, isDirty } = form.formState;
  const { exitScreen } = useUnsavedChangesGuard(isDirty);

  async function saveSettings(values) {
    // After a failed read, an untouched field shows a default, not what is stored.
    await operations.updateSettings(
      Object.fromEntries(
        Object.entries(values).filter(([name]) => dirtyFields[name]),
      ),
    );
    showToast('Settings saved.');
    exitScreen();
  }

  async function deleteAllData() {
    if (
      (await confirmAction(createFirstConfirmation(lastBackupLabel))) &&
      (await confirmAction(SECOND_CONFIRMATION))
    ) {
      await operations.deleteAllData();
      showToast('All data deleted.');
    }
  }

  return (
    <Screen title="Settings">
      <ScrollBody>
        <PreferencesCard control={form.control} />
        <PermissionsCard />
        <Card title="Your data">
          <AppText>
            Everything stays on this device until you save a backup or share an
            export.
          </AppText>
          <Button
            label="Delete all data"
            variant="danger"
            disabled={action.isBusy}
            onPress={() => action.runTask(deleteAllData)}
          />
        </Card>
      </ScrollBody>
      <ActionBar action={action}>
        <Button
          label="Save"
          onPress={() => action.runTask(form.handleSubmit(saveSettings))}
        />
      </ActionBar>
    </Screen>
  );
}
