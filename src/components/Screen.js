import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../theme';
import { AppHeader } from './AppHeader';
import { layoutStyles, Stack } from './layout';

/** The header over `children`: a scrolling body, then an optional ActionBar. */
export function Screen({ title, isTab, header, children }) {
  const { left, right } = useSafeAreaInsets();
  // Android draws edge to edge, so it too leaves the keyboard to the app.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      {header ?? <AppHeader title={title} hasBackButton={!isTab} />}
      {children}
    </KeyboardAvoidingView>
  );
}

export function ScrollBody({ isCentered, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      // A keyboard can then scroll a page that has no control.
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        layoutStyles.content,
        layoutStyles.page,
        isCentered && styles.centered,
      ]}
    >
      <Stack style={{ paddingBottom: bottom }}>{children}</Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
