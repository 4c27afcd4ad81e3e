import { useSelector } from 'react-redux';
import { selectPermissions } from '../../store/deviceSlice';
import { FormTextField } from '../fields';

/** The hint for a denied location permission, while no `locationText` is typed. */
export function useLocationHint(locationText) {
  const isDenied = useSelector(selectPermissions).location === 'denied';
  return isDenied && !locationText ? 'Location is off. Type a place.' : null;
}

export function LocationField(props) {
  return (
    <FormTextField
      name="locationText"
      label="Location"
      icon="MapPin"
      placeholder="Room, site or store"
      {...props}
    />
  );
}
