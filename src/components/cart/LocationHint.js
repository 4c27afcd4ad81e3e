import { useSelector } from 'react-redux';
import {
  selectLocationStatus,
  selectPermissions,
} from '../../store/deviceSlice';
import { useCartRowsQuery } from '../../store/queries';
import { IconText } from '../IconText';

const HINTS = {
  idle: 'Location on first scan',
  locating: 'Finding location…',
  recorded: 'Location recorded',
  unavailable: 'No GPS fix. Type a place.',
  denied: 'Location is off. Type a place.',
};

function getHintName(rows, permissionStatus, locationStatus) {
  if (permissionStatus === 'denied') {
    return 'denied';
  }
  if (rows.length === 0) {
    return 'idle';
  }
  if (locationStatus !== 'idle') {
    return locationStatus;
  }
  // The rows were scanned before this launch.
  return rows.some(row => Number.isFinite(row.lat))
    ? 'recorded'
    : 'unavailable';
}

/** Says whether the cart's scans have coordinates. */
export function LocationHint({ cartType }) {
  const hintName = getHintName(
    useCartRowsQuery(cartType).data ?? [],
    useSelector(selectPermissions).location,
    useSelector(selectLocationStatus),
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
