import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { FormTextField, VERBATIM_INPUT_PROPS } from '../../components/fields';
import { Column, Columns } from '../../components/layout';
import { ScanPanel } from '../../components/ScanPanel';
import { ITEM_FIELD_LABELS } from '../../domain/itemFields';
import { parseScannedCode } from '../../domain/scannedCodes';
import { useOperations } from '../../hooks/useRuntime';
import { showToast } from '../../shell/toasts';
import { radii } from '../../theme';

function ItemField(props) {
  return <FormTextField label={ITEM_FIELD_LABELS[props.name]} {...props} />;
}

export const ItemFields = memo(function ItemFields({ control, setValue }) {
  const { playHaptic } = useOperations();
  const [isScanning, setIsScanning] = useState(false);

  const handleRead = useCallback(
    rawCode => {
      const { code } = parseScannedCode(rawCode);
      setValue('assetTag', code, { shouldDirty: true, shouldValidate: true });
      setIsScanning(false);
      playHaptic('tick');
      showToast('Tag scanned.');
    },
    [setValue, playHaptic],
  );

  return (
    <Card>
      <ItemField control={control} name="name" />
      <ItemField
        control={control}
        name="assetTag"
        accessory={
          <IconButton
            label={isScanning ? 'Close scanner' : 'Scan tag'}
            icon={isScanning ? 'X' : 'ScanBarcode'}
            onPress={() => setIsScanning(!isScanning)}
          />
        }
        {...VERBATIM_INPUT_PROPS}
      />
      {isScanning && <ScanPanel onRead={handleRead} style={styles.camera} />}
      <ItemField control={control} name="serial" {...VERBATIM_INPUT_PROPS} />
      <Columns>
        <Column>
          <ItemField control={control} name="category" />
        </Column>
        <Column>
          <ItemField control={control} name="homeLocation" />
        </Column>
      </Columns>
      <ItemField control={control} name="notes" multiline />
    </Card>
  );
});

const styles = StyleSheet.create({ camera: { borderRadius: radii.card } });
