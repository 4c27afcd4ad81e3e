import { memo } from 'react';
import { useController } from 'react-hook-form';
import { Switch } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormTextField, PickerField } from '../../components/fields';
import { Column, Columns } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { formatTime } from '../../domain/dateLabels';
import { toTimeOfDay } from '../../domain/dueDates';
import { useDialogs } from '../../hooks/useDialogs';
import { useOperations } from '../../hooks/useRuntime';
import { selectAreSettingsLoaded } from '../../store/deviceSlice';
import { colors, tones } from '../../theme';

const TRACK_COLORS = { false: tones.neutral.text, true: tones.success.text };

function ReminderTimeField({ control }) {
  const { field } = useController({ control, name: 'reminderHour' });
  const { pickHour } = useDialogs();

  async function changeHour() {
    field.onChange(
      (await pickHour('Reminder time', field.value)) ?? field.value,
    );
  }

  return (
    <PickerField
      label="Reminder time"
      icon="Clock"
      value={formatTime(toTimeOfDay(field.value))}
      onPress={changeHour}
    />
  );
}

function HapticsSwitch({ control }) {
  const { field } = useController({ control, name: 'haptics' });
  // The switch is smaller than a touch target, so its whole row toggles it.
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      onPress={() => field.onChange(!field.value)}
    >
      <ListRow
        title="Haptics"
        details={[field.value ? 'On' : 'Off', 'A buzz for each scan']}
      >
        <Switch
          accessibilityLabel="Haptics"
          value={field.value}
          onValueChange={field.onChange}
          trackColor={TRACK_COLORS}
          thumbColor={colors.card}
          ios_backgroundColor={TRACK_COLORS.false}
        />
      </ListRow>
    </Touchable>
  );
}

function UnreadSettingsNotice() {
  const { retrySettingsLoad } = useOperations();
  return useSelector(selectAreSettingsLoaded) ? null : (
    <Notice
      role="alert"
      tone="warning"
      message="Your settings couldn't be read, so these defaults are in use."
      actions={[{ label: 'Retry', onPress: retrySettingsLoad }]}
    />
  );
}

export const PreferencesCard = memo(function PreferencesCard({ control }) {
  return (
    <Card title="Loans and reminders">
      <UnreadSettingsNotice />
      <Columns>
        <Column>
          <FormTextField
            control={control}
            name="defaultLoanDays"
            label="Default loan days"
            inputMode="numeric"
          />
        </Column>
        <Column>
          <ReminderTimeField control={control} />
        </Column>
      </Columns>
      <AppText variant="detail" color="secondary">
        Reminders come on the hour, once a day at most.
      </AppText>
      <HapticsSwitch control={control} />
    </Card>
  );
});
