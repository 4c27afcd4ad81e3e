import { memo } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Card, LabeledValue } from '../../components/Card';
import { Columns } from '../../components/layout';
import { formatDateTime } from '../../domain/dateLabels';
import { selectToday } from '../../store/deviceSlice';
import { sizes } from '../../theme';
import { capitalizeText } from '../../utils/text';

const SignatureImage = memo(function SignatureImage({ label, png }) {
  return (
    png && (
      <LabeledValue label={label}>
        <Image
          aria-label={label}
          alt={label}
          source={{ uri: `data:image/png;base64,${png}` }}
          resizeMode="contain"
          style={styles.signature}
        />
      </LabeledValue>
    )
  );
});

export function ApprovalCard({ sheet }) {
  const today = useSelector(selectToday);
  return (
    <Card>
      <Columns>
        <LabeledValue label="Approved by" value={sheet.approverName} />
        <LabeledValue
          label="Signed"
          value={capitalizeText(formatDateTime(sheet.signedAt, today))}
        />
      </Columns>
      <Columns>
        <SignatureImage label="Signature" png={sheet.signaturePng} />
        <SignatureImage
          label="Borrower's signature"
          png={sheet.borrowerSignaturePng}
        />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  signature: { width: '100%', height: sizes.signaturePad / 2 },
});
