import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { PreviewDialog } from '../components/PreviewDialog';

const INPUT_MODES = {
  date: { label: 'Date', pattern: 'yyyy-MM-dd', max: '9999-12-31' },
  time: { label: 'Time', pattern: 'HH:mm' },
};

export function DateTimePicker({
  mode,
  title,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}) {
  const { label, pattern, max } = INPUT_MODES[mode];
  const [text, setText] = useState(() => format(value, pattern));
  const hasMinimum = mode === 'date' && minimumDate;

  return (
    <PreviewDialog
      title={title}
      onCancel={onCancel}
      onDone={() => onConfirm(parse(text, pattern, value))}
    >
      <label>
        {label}
        <input
          type={mode}
          required
          min={hasMinimum ? format(minimumDate, pattern) : undefined}
          max={max}
          value={text}
          onChange={event => setText(event.target.value)}
        />
      </label>
    </PreviewDialog>
  );
}
