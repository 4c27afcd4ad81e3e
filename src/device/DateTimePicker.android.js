import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useRef } from 'react';

/** Shows the system dialog, which has its own heading, while mounted. */
export function DateTimePicker(props) {
  // Opening again on a render would discard the selection in the dialog.
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    const { mode, value, minimumDate } = propsRef.current;
    let isOpen = true;

    function reportResult(callbackName, ...values) {
      if (isOpen) {
        isOpen = false;
        propsRef.current[callbackName](...values);
      }
    }

    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      onValueChange: (event, date) => reportResult('onConfirm', date),
      onDismiss: () => reportResult('onCancel'),
      onError: error => reportResult('onError', error),
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, []);

  return null;
}
