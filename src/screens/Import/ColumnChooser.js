import { Card } from '../../components/Card';
import { PickerField } from '../../components/fields';
import { Column, Columns } from '../../components/layout';
import { ITEM_FIELD_LABELS, listUnmappedFields } from '../../domain/itemFields';
import { useDialogs } from '../../hooks/useDialogs';

const NO_COLUMN_OPTION = { label: 'No column', value: -1 };

/** Shows which of the file's `headers` feeds each field, and changes it. */
export function ColumnChooser({ headers, columnMapping, onChange }) {
  const { chooseOption } = useDialogs();
  const unmappedFields = listUnmappedFields(columnMapping);

  async function chooseColumn(field) {
    const index = await chooseOption({
      title: `Column for ${ITEM_FIELD_LABELS[field]}`,
      options: [
        ...headers.map((label, value) => ({ label, value })),
        NO_COLUMN_OPTION,
      ],
    });
    if (index !== null) {
      onChange({
        ...columnMapping,
        [field]: index === NO_COLUMN_OPTION.value ? null : index,
      });
    }
  }

  return (
    <Card title="Columns">
      <Columns>
        {Object.entries(ITEM_FIELD_LABELS).map(([field, label]) => (
          <Column key={field}>
            <PickerField
              label={label}
              value={headers[columnMapping[field]] ?? NO_COLUMN_OPTION.label}
              errorMessage={
                unmappedFields.includes(field) && 'Choose a column.'
              }
              onPress={() => chooseColumn(field)}
            />
          </Column>
        ))}
      </Columns>
    </Card>
  );
}
