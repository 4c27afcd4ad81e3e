import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A line of secondary text after a small icon. */
export function IconText({ icon, iconColor = 'secondary', children }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} color={iconColor} size={sizes.smallIcon} />
      <AppText variant="detail" color="secondary">
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
