import { useCallback, useState } from 'react';
import { TextField, VERBATIM_INPUT_PROPS } from '../../components/fields';
import { describeUnknownCode, ScanNotice } from '../../components/ScanNotice';
import { ScanPanel } from '../../components/ScanPanel';
import { Screen, ScrollBody } from '../../components/Screen';
import { ROUTES } from '../../config/routes';
import { formatItemLabel } from '../../domain/itemStatus';
import { useCodeInput } from '../../hooks/useCodeInput';
import { useOperations } from '../../hooks/useRuntime';
import { replaceScreen } from '../../shell/routing';
import { showErrorToast, showToast } from '../../shell/toasts';

export function LookupScreen({ navigation }) {
  const { lookUpCode } = useOperations();
  const [unknownResult, setUnknownResult] = useState(null);

  const openItem = useCallback(
    params => replaceScreen(navigation, ROUTES.itemEdit, params),
    [navigation],
  );

  const handleRead = useCallback(
    code =>
      lookUpCode(code).then(result => {
        const { item } = result;
        if (!item) {
          setUnknownResult(result);
        } else if (navigation.isFocused()) {
          showToast(`Found ${formatItemLabel(item)}.`);
          openItem({ itemId: item.id });
        }
      }, showErrorToast),
    [lookUpCode, navigation, openItem],
  );
  const codeInput = useCodeInput(handleRead);

  const describeResult = result =>
    describeUnknownCode(result, {
      onCreate: assetTag => openItem({ assetTag }),
      onAccept: itemId => openItem({ itemId }),
    });

  return (
    <Screen title="Scan item">
      <ScrollBody>
        <ScanPanel isLarge onRead={handleRead} />
        <ScanNotice
          result={unknownResult}
          describeResult={describeResult}
          hint="Scan or type a tag to open its item."
        />
        <TextField
          label="Asset tag"
          placeholder="Type a tag and press Enter"
          returnKeyType="go"
          {...VERBATIM_INPUT_PROPS}
          {...codeInput}
        />
      </ScrollBody>
    </Screen>
  );
}
