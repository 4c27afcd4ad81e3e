import { sizes } from '../theme';
import { Icon } from './Icon';

/** The mark of a row whose role is `checkbox`. */
export function Checkbox({ isChecked }) {
  return (
    <Icon
      name={isChecked ? 'SquareCheck' : 'Square'}
      color={isChecked ? 'success' : 'secondary'}
      size={sizes.largeIcon}
    />
  );
}
