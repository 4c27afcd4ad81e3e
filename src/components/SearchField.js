import { IconButton } from './buttons';
import { TextField, VERBATIM_INPUT_PROPS } from './fields';

export function SearchField({ value, onChangeText, ...props }) {
  return (
    <TextField
      label="Search"
      isLabelHidden
      icon="Search"
      returnKeyType="search"
      value={value}
      onChangeText={onChangeText}
      accessory={
        value !== '' && (
          <IconButton
            label="Clear text"
            icon="X"
            color="secondary"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...VERBATIM_INPUT_PROPS}
      {...props}
    />
  );
}
