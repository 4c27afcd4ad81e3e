import { screen } from '@testing-library/react-native';

const LEADING_TAG = /^[A-Z]+-\d+/;

/** The tags of Inventory's rows, in order. Each must have the form AB-12. */
export function getListedTags() {
  return screen
    .queryAllByText(LEADING_TAG)
    .map(element => LEADING_TAG.exec(element.props.children)[0]);
}

/** The headings of Inventory's sections, in order. */
export function getHeadings() {
  return screen
    .queryAllByRole('heading', { name: / · \d+$/ })
    .map(element => element.props.children);
}
