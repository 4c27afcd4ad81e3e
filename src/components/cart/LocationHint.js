import { useSelector } from 'react-redux';
import { selectIsLocating, selectPermissions } from '../../store/deviceSlice';
import { useCartRowsQuery } from '../../store/subjects/carts';
import { IconText } from '../IconText';

const HINTS = {
  idle: 'Location on first scan',
  locating: 'Finding location…',
  recorded: 'Location recorded',
  partial: 'Some have no GPS fix.',
  unavailable: 'No GPS fix. Type a place.',
  denied: 'Location is off. Type a place.',
};

function getHintName(rows, permissionStatus, isLocating) {
  if (permissionStatus === 'denied') {
    return 'denied';
  }
  if (rows.length === 0 || permissionStatus === 'undetermined') {
    return 'idle';
  }
  const locatedCount = rows.filter(row => Number.isFinite(row.lat)).length;
  if (locatedCount === rows.length) {
    return 'recorded';
  }
  if (isLocating) {
    return 'locating';
  }
  return locatedCount > 0 ? 'partial' : 'unavailable';
}

/** Says whether the cart's scans have coordinates. */
export function LocationHint({ cartType }) {
  const hintName = getHintName(
    useCartRowsQuery(cartType).data ?? [],
    useSelector(selectPermissions).location,
    useSelector(selectIsLocating),
  );
  return (
    <IconText
      icon="MapPin"
      iconColor={hintName === 'recorded' ? 'success' : 'secondary'}
    >
      {HINTS[hintName]}
    </IconText>
  );
}
