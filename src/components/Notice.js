import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { IconButton, TextButton } from './buttons';
import { toneBackgrounds } from './chips';
import { Icon } from './Icon';
import { Row, SplitRow } from './layout';

export const TONE_ICONS = {
  success: 'Check',
  warning: 'TriangleAlert',
  danger: 'CircleAlert',
  info: 'Info',
  neutral: 'Info',
};

/** A tinted message. `actions` are `{ label, onPress }`; falsy ones are skipped. */
export function Notice({
  tone,
  icon,
  message,
  actions = [],
  isBusy,
  role,
  onDismiss,
}) {
  return (
    <Row role={role} style={[styles.notice, toneBackgrounds[tone]]}>
      <SplitRow canWrap style={styles.content}>
        <Row style={styles.message}>
          <Icon name={icon ?? TONE_ICONS[tone]} color={tone} />
          <AppText variant="detailStrong" color={tone}>
            {message}
          </AppText>
        </Row>
        {actions.filter(Boolean).map(action => (
          <TextButton
            key={action.label}
            color={tone}
            isUnderlined
            disabled={isBusy}
            {...action}
          />
        ))}
      </SplitRow>
      {onDismiss && (
        <IconButton
          label="Dismiss"
          icon="X"
          color={tone}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radii.field },
  content: { flex: 1 },
  dismiss: { alignSelf: 'flex-start', marginRight: -spacing.md },
  message: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
});
