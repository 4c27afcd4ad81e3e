import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { cardStyles } from '../../components/Card';
import { ConditionWarningChip, StatusChip } from '../../components/chips';
import { IconText } from '../../components/IconText';
import { layoutStyles, Row, SplitRow } from '../../components/layout';
import { Touchable } from '../../components/Touchable';
import { describeDueDate } from '../../domain/dateLabels';
import { getDisplayStatus } from '../../domain/itemStatus';

export const ItemCard = memo(function ItemCard({ item, today, onOpen }) {
  const status = getDisplayStatus(item, today);
  const isOverdue = status === 'overdue';
  const location =
    item.status === 'checked_out' ? item.loanLocationText : item.homeLocation;
  return (
    <View style={layoutStyles.content}>
      <Touchable
        onPress={() => onOpen(item.id)}
        style={[cardStyles.surface, cardStyles.listRow]}
      >
        <SplitRow>
          <AppText variant="title" numberOfLines={2}>
            {item.name}
          </AppText>
          <StatusChip status={status} />
        </SplitRow>
        <Row canWrap>
          <AppText variant="detailStrong" color="secondary" numberOfLines={1}>
            {item.assetTag}
          </AppText>
          {location && <IconText icon="MapPin">{location}</IconText>}
          <ConditionWarningChip condition={item.condition} />
        </Row>
        {item.status === 'pending' && (
          <IconText icon="User">
            {item.sheetBorrower} · {item.sheetNumber}
          </IconText>
        )}
        {item.status === 'checked_out' && (
          <Row canWrap>
            <IconText icon="User">{item.borrower}</IconText>
            <AppText
              variant="detailStrong"
              color={isOverdue ? 'danger' : 'secondary'}
            >
              {describeDueDate(item.dueDate, today)}
            </AppText>
          </Row>
        )}
      </Touchable>
    </View>
  );
});
