import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/buttons';
import { Row, SplitRow } from '../../components/layout';
import { SheetRemark } from '../../components/sheetStatus';
import { Touchable } from '../../components/Touchable';
import { ROUTES } from '../../config/routes';
import { listRowRemarks } from '../../domain/sheetLabels';
import { sizes, spacing } from '../../theme';

/** A row that opens its item, unless the item has been deleted. */
export function SheetRow({ row, sheet, today, onRemove }) {
  const navigation = useNavigation();

  const content = (
    <>
      <SplitRow canWrap>
        <AppText variant="strong">{row.name}</AppText>
        <AppText variant="detail" color="secondary">
          {row.assetTag}
        </AppText>
      </SplitRow>
      {listRowRemarks(sheet, row, today).map(remark => (
        <SheetRemark key={remark.text} remark={remark} />
      ))}
    </>
  );

  return (
    <Row style={styles.row}>
      {row.item ? (
        <Touchable
          style={styles.content}
          onPress={() => navigation.push(ROUTES.itemEdit, { itemId: row.id })}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {onRemove && (
        <IconButton
          label={`Remove ${row.name}`}
          accessibilityHint={row.assetTag}
          icon="X"
          color="secondary"
          onPress={() => onRemove(row)}
          style={styles.remove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: -spacing.xs },
  content: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  remove: { marginHorizontal: -spacing.sm },
});
