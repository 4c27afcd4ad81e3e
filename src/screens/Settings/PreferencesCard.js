import { useController } from 'react-hook-form';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormTextField, PickerField } from '../../components/fields';
import { Icon } from '../../components/Icon';
import { Column, Columns } from '../../components/layout';
import { RowSummary } from '../../components/RowSummary';
import { Touchable } from '../../components/Touchable';
import { formatTime } from '../../domain/dateLabels';
import { toTimeOfDay } from '../../domain/dueDates';
import { useDialogs } from '../../hooks/useDialogs';
import { sizes } from '../../theme';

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
  return (
    <Touchable
      role="switch"
      aria-label="Haptics"
      aria-checked={field.value}
      onPress={() => field.onChange(!field.value)}
    >
      <RowSummary
        title="Haptics"
        details={[field.value ? 'On' : 'Off', 'A buzz for each scan']}
        accessory={
          <Icon
            name={field.value ? 'ToggleRight' : 'ToggleLeft'}
            color={field.value ? 'success' : 'secondary'}
            size={sizes.listRow}
          />
        }
      />
    </Touchable>
  );
}

export function PreferencesCard({ control }) {
  return (
    <Card title="Loans and reminders">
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
}
