import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/buttons';
import { Row, SplitRow } from '../../components/layout';
import { SheetRemark } from '../../components/sheetStatus';
import { Touchable } from '../../components/Touchable';
import { ROUTES } from '../../config/routes';
import { listRowRemarks } from '../../domain/sheetLabels';
import { sizes, spacing } from '../../theme';

const NO_REMARKS = [];

/** Opens its item, unless that has been deleted. */
const ItemLink = memo(function ItemLink({ itemId, name, assetTag, remarks }) {
  const navigation = useNavigation();
  const content = (
    <>
      <SplitRow canWrap>
        <AppText variant="strong">{name}</AppText>
        <AppText variant="detail" color="secondary">
          {assetTag}
        </AppText>
      </SplitRow>
      {remarks.map(remark => (
        <SheetRemark key={remark.text} remark={remark} />
      ))}
    </>
  );
  return itemId ? (
    <Touchable
      style={styles.content}
      onPress={() => navigation.push(ROUTES.itemEdit, { itemId })}
    >
      {content}
    </Touchable>
  ) : (
    <View style={styles.content}>{content}</View>
  );
});

export function SheetRow({ row, sheet, today, onRemove }) {
  const remarks = listRowRemarks(sheet, row, today);
  return (
    <Row style={styles.row}>
      <ItemLink
        itemId={row.item?.id}
        name={row.name}
        assetTag={row.assetTag}
        remarks={remarks.length > 0 ? remarks : NO_REMARKS}
      />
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
