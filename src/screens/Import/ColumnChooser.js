import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PickerField } from '../../components/fields';
import { Column, Columns } from '../../components/layout';
import {
  assignColumn,
  ITEM_FIELD_LABELS,
  listUnmappedFields,
} from '../../domain/itemFields';
import { useDialogs } from '../../hooks/useDialogs';

const NO_COLUMN_OPTION = { label: 'No column', value: -1 };

function describeSample({ sample }) {
  return sample ? `e.g. ${sample}` : 'Empty in every row';
}

/** Shows which of the file's `columns` feeds each field, and changes it. */
export function ColumnChooser({ columns, columnMapping, onChange }) {
  const { chooseOption } = useDialogs();
  const unmappedFields = listUnmappedFields(columnMapping);

  async function chooseColumn(field) {
    const value = await chooseOption({
      title: `Column for ${ITEM_FIELD_LABELS[field]}`,
      options: [
        ...columns.map(column => ({
          label: column.label,
          value: column.index,
          detail: describeSample(column),
        })),
        NO_COLUMN_OPTION,
      ],
    });
    if (value !== null) {
      const index = value === NO_COLUMN_OPTION.value ? null : value;
      onChange(assignColumn(columnMapping, field, index));
    }
  }

  function renderField([field, label]) {
    const column = columns.find(({ index }) => index === columnMapping[field]);
    return (
      <Column key={field}>
        <PickerField
          label={label}
          value={(column ?? NO_COLUMN_OPTION).label}
          errorMessage={unmappedFields.includes(field) && 'Choose a column.'}
          onPress={() => chooseColumn(field)}
        />
        {column && (
          <AppText variant="label" color="secondary" numberOfLines={1}>
            {describeSample(column)}
          </AppText>
        )}
      </Column>
    );
  }

  return (
    <Card title="Columns">
      <Columns>{Object.entries(ITEM_FIELD_LABELS).map(renderField)}</Columns>
    </Card>
  );
}
