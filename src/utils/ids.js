import uuid from 'react-native-uuid';

export function createId() {
  return uuid.v4();
}
