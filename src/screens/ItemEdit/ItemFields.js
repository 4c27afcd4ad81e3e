import { memo, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/buttons';
import { Card } from '../../components/Card';
import { FormTextField, VERBATIM_INPUT_PROPS } from '../../components/fields';
import { Column, Columns } from '../../components/layout';
import { ScanPanel } from '../../components/ScanPanel';
import { parseScannedCode } from '../../domain/scannedCodes';
import { useOperations } from '../../hooks/useRuntime';
import { showToast } from '../../shell/toasts';
import { radii } from '../../theme';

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
      <FormTextField control={control} name="name" label="Name" />
      <FormTextField
        control={control}
        name="assetTag"
        label="Asset tag"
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
      <FormTextField
        control={control}
        name="serial"
        label="Serial number"
        {...VERBATIM_INPUT_PROPS}
      />
      <Columns>
        <Column>
          <FormTextField control={control} name="category" label="Category" />
        </Column>
        <Column>
          <FormTextField
            control={control}
            name="homeLocation"
            label="Home location"
          />
        </Column>
      </Columns>
      <FormTextField control={control} name="notes" label="Notes" multiline />
    </Card>
  );
});

const styles = StyleSheet.create({ camera: { borderRadius: radii.card } });
