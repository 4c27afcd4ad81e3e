import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/buttons';
import { cardStyles } from '../../components/Card';
import { TextField, VERBATIM_INPUT_PROPS } from '../../components/fields';
import { ScanPanel } from '../../components/ScanPanel';
import { ScanResult } from '../../components/ScanResult';
import { Screen, ScrollBody } from '../../components/Screen';
import { WedgeScope } from '../../components/WedgeScope';
import { ROUTES } from '../../config/routes';
import { describeUnknownCode } from '../../domain/cartLabels';
import { formatItemLabel } from '../../domain/itemStatus';
import { trimCode } from '../../domain/textKeys';
import { usePreloadData } from '../../hooks/usePreloadData';
import { useOperations } from '../../hooks/useRuntime';
import { useCodeField } from '../../hooks/useWedgeScanner';
import { replaceScreen } from '../../shell/routing';
import { showErrorToast, showToast } from '../../shell/toasts';

function TagField({ onRead }) {
  const [text, setText] = useState('');
  return (
    <TextField
      label="Asset tag"
      placeholder="Type a tag and press Enter"
      returnKeyType="go"
      value={text}
      onChangeText={setText}
      onEnter={code => trimCode(code) && onRead(code)}
      {...VERBATIM_INPUT_PROPS}
      {...useCodeField()}
    />
  );
}

export function LookupScreen({ navigation }) {
  const { lookUpCode } = useOperations();
  const preloadData = usePreloadData();
  const [unknownRead, setUnknownRead] = useState(null);
  const { code, suggestion } = unknownRead ?? {};

  const openItem = useCallback(
    params => replaceScreen(navigation, ROUTES.itemEdit, params),
    [navigation],
  );

  const handleRead = useCallback(
    rawCode =>
      lookUpCode(rawCode).then(async result => {
        const { item } = result;
        if (!item) {
          setUnknownRead({ ...result, ...describeUnknownCode(result.code) });
          return;
        }
        await preloadData('item', item.id);
        if (navigation.isFocused()) {
          showToast(`Found ${formatItemLabel(item)}.`);
          openItem({ itemId: item.id });
        }
      }, showErrorToast),
    [lookUpCode, navigation, openItem, preloadData],
  );

  return (
    <WedgeScope onRead={handleRead}>
      <Screen title="Scan item">
        <ScrollBody>
          <TagField onRead={handleRead} />
          <View style={[cardStyles.surface, styles.camera]}>
            <ScanPanel isLarge onRead={handleRead} />
            <ScanResult
              result={unknownRead}
              hint="Scan or type a tag to open its item."
            />
          </View>
          {suggestion && (
            <Button
              label={`Use ${formatItemLabel(suggestion)}`}
              variant="secondary"
              onPress={() => openItem({ itemId: suggestion.id })}
            />
          )}
          {unknownRead && (
            <Button
              label="Create item"
              onPress={() => openItem({ assetTag: code })}
            />
          )}
        </ScrollBody>
      </Screen>
    </WedgeScope>
  );
}

const styles = StyleSheet.create({ camera: { overflow: 'hidden' } });
