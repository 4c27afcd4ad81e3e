import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useCodeField } from '../../hooks/useWedgeScanner';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { TextButton } from '../buttons';
import { toneBackgrounds } from '../chips';
import { Fill, layoutStyles, Row } from '../layout';
import { ScanResult } from '../ScanResult';
import { SearchField } from '../SearchField';
import { Touchable } from '../Touchable';
import { useCartEditor, useEditResult } from './CartContext';
import { Checklist } from './Checklist';

function CartToggle({ cart, isOn, onPress }) {
  const label = cart.cartType === 'check_in' ? 'In list' : 'In cart';
  return (
    <Touchable
      aria-expanded={isOn}
      onPress={onPress}
      style={[styles.toggle, isOn && styles.toggleOn]}
    >
      <AppText variant="detailStrong" color={isOn ? 'onPrimary' : 'primary'}>
        {label} · {cart.rows.length}
      </AppText>
    </Touchable>
  );
}

function ResultBar({ rejectedCount, onShowRejected }) {
  const result = useEditResult();
  return (
    (result || rejectedCount > 0) && (
      <Row
        style={[
          layoutStyles.content,
          styles.result,
          toneBackgrounds[result?.tone ?? 'warning'],
        ]}
      >
        <Fill>{result && <ScanResult result={result} />}</Fill>
        {rejectedCount > 0 && (
          <TextButton
            label={`Not added · ${rejectedCount}`}
            isUnderlined
            onPress={onShowRejected}
          />
        )}
      </Row>
    )
  );
}

/** Manual mode: the code field over the checklist, or over `cartList`. */
export function ManualPicker({ cart, cartList, isCartInitiallyShown }) {
  const { editCart } = useCartEditor();
  const codeField = useCodeField();
  const [search, setSearch] = useState('');
  const [isCartShown, setIsCartShown] = useState(isCartInitiallyShown);

  function changeSearch(text) {
    setSearch(text);
    if (text) {
      setIsCartShown(false);
    }
  }

  async function enterCode(code) {
    if (await editCart('enterTypedCode', { code })) {
      setSearch(currentSearch => (currentSearch === code ? '' : currentSearch));
    }
  }

  return (
    <>
      <Row style={[layoutStyles.content, styles.controls]}>
        <Fill>
          <SearchField
            placeholder="Search or scan"
            value={search}
            onChangeText={changeSearch}
            onEnter={enterCode}
            {...codeField}
          />
        </Fill>
        <CartToggle
          cart={cart}
          isOn={isCartShown}
          onPress={() => setIsCartShown(!isCartShown)}
        />
      </Row>
      {isCartShown ? cartList : <Checklist cart={cart} search={search} />}
      {/* Below the list, so that a result moves no row. */}
      <ResultBar
        rejectedCount={isCartShown ? 0 : cart.rejectedScans.length}
        onShowRejected={() => setIsCartShown(true)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingBottom: spacing.sm },
  toggle: {
    alignSelf: 'stretch',
    maxWidth: '40%',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
    borderWidth: sizes.border,
    borderRadius: radii.field,
  },
  toggleOn: { backgroundColor: colors.primary, borderColor: colors.primary },
  result: { columnGap: 0, paddingLeft: 0 },
});
