import { IconButton } from './buttons';
import { TextField, VERBATIM_INPUT_PROPS } from './fields';
import { Notice } from './Notice';

/** The search of an item list. `query` is the list's infinite query. */
export function SearchField({ query, value, onChangeText, ...props }) {
  const correctedSearch = query.data?.pages[0].correctedSearch;
  return (
    <>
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
      {correctedSearch && (
        <Notice
          tone="info"
          message={`No exact match. Showing results for “${correctedSearch}”.`}
        />
      )}
    </>
  );
}
