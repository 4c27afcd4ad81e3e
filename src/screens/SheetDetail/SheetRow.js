import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/buttons';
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
      <AppText variant="strong">{name}</AppText>
      <AppText variant="detail" color="secondary">
        {assetTag}
      </AppText>
      {remarks.map(remark => (
        <SheetRemark key={remark.text} remark={remark} style={styles.remark} />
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
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: 0,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  remark: { width: '100%' },
  remove: { marginHorizontal: -spacing.sm },
});

SheetRow.segmentStyle = styles.segment;
