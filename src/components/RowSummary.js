import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { joinDetails } from '../utils/text';
import { AppText } from './AppText';
import { IconButton } from './buttons';
import { Row, SplitRow } from './layout';

/** A row's `title` over its `details`, then chips (`children`) and buttons. */
export function RowSummary({ title, details, accessory, onRemove, children }) {
  return (
    <Row>
      <SplitRow canWrap style={styles.content}>
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="detail" color="secondary">
            {joinDetails(details)}
          </AppText>
        </View>
        {children}
      </SplitRow>
      {accessory}
      {onRemove && (
        <IconButton
          label={`Remove ${title} ${details[0]}`}
          icon="X"
          color="secondary"
          onPress={onRemove}
          style={styles.remove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, rowGap: spacing.xxs, paddingVertical: spacing.xs },
  text: { maxWidth: '100%' },
  remove: { marginHorizontal: -spacing.sm },
});
