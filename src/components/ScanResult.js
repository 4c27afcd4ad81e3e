import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { toneBackgrounds } from './chips';
import { Icon } from './Icon';
import { Row } from './layout';
import { TONE_ICONS } from './Notice';

/** Shows and announces a read's `{ tone, message }`, or shows `hint` before any. */
export const ScanResult = memo(function ScanResult({ result, hint }) {
  const { tone, message } = result ?? { tone: 'neutral', message: hint };
  useAnnouncement(result, message);
  return (
    <Row role="status" style={[styles.strip, toneBackgrounds[tone]]}>
      <Icon name={result ? TONE_ICONS[tone] : 'ScanBarcode'} color={tone} />
      {/* Its row in the list has the whole text. */}
      <AppText variant="detailStrong" color={tone} numberOfLines={2}>
        {message}
      </AppText>
    </Row>
  );
});

const styles = StyleSheet.create({
  strip: {
    minHeight: sizes.resultStrip,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xxs,
  },
});
