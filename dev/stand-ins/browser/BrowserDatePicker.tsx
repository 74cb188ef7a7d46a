import { isoDateSchema } from '@venula/domain';
import type { DatePickerProps } from '@venula/mobile/ports';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { View } from 'react-native';

const OVERLAY_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
};

/** Lays a transparent date input over the field. Like a phone's picker, it keeps to its limits. */
export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { children, value, onChange, minDate, maxDate, labels, appearance } = props;
  // Typing a year passes through dates such as 0019-03-10.
  const [typedText, setTypedText] = useState<string | null>(null);

  function handleText(text: string): void {
    const isInLimits = text >= (minDate ?? text) && text <= (maxDate ?? text);
    const isSelectable = isInLimits && isoDateSchema.safeParse(text).success;
    setTypedText(isSelectable ? null : text);
    if (isSelectable) onChange(text);
  }

  return (
    <View>
      <View aria-hidden>{children}</View>
      <input
        type="date"
        aria-label={labels.field}
        value={typedText ?? value ?? ''}
        min={minDate}
        max={maxDate}
        onChange={(event) => handleText(event.target.value)}
        onClick={(event) => event.currentTarget.showPicker()}
        onBlur={() => setTypedText(null)}
        style={{ ...OVERLAY_STYLE, colorScheme: appearance.colorScheme }}
      />
    </View>
  );
}
