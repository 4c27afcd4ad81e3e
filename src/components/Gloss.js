import { StyleSheet, View } from 'react-native';
import { glosses } from '../theme';
import { mapValues } from '../utils/objects';

/** A button's first child, because iOS draws a view's inset shadow over its children. */
export function Gloss({ variant, style }) {
  return <View style={[StyleSheet.absoluteFill, styles[variant], style]} />;
}

const styles = StyleSheet.create(
  mapValues(glosses, boxShadow => ({ boxShadow })),
);
