import { Card } from '../../components/Card';
import { PickerField } from '../../components/fields';
import { Column, Columns } from '../../components/layout';
import { useDialogs } from '../../hooks/useDialogs';

const FIELD_LABELS = {
  name: 'Name',
  assetTag: 'Asset tag',
  category: 'Category',
  homeLocation: 'Home location',
  serial: 'Serial number',
  notes: 'Notes',
};

const REQUIRED_FIELDS = ['name', 'assetTag'];
const NO_COLUMN_OPTION = { label: 'No column', value: -1 };

export function listUnmappedFields(columnMapping) {
  return REQUIRED_FIELDS.filter(field => columnMapping[field] === null);
}

/** Shows which of the file's `headers` feeds each field, and changes it. */
export function ColumnChooser({ headers, columnMapping, onChange }) {
  const { chooseOption } = useDialogs();
  const unmappedFields = listUnmappedFields(columnMapping);

  async function chooseColumn(field) {
    const index = await chooseOption({
      title: `Column for ${FIELD_LABELS[field]}`,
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
        {Object.entries(FIELD_LABELS).map(([field, label]) => (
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
