import { Picker } from '@react-native-picker/picker';
import { useRef, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { TEXT_STYLES } from '../../constants/typography';
import { useColors } from '../../contexts/ThemeContext';
import type { Option } from '../common/SegmentedControl';
import { PickerButton } from './PickerButton';

interface SelectProps {
  label: string;
  /** Must include `value`. */
  options: Option<string>[];
  value: string;
  onChange(value: string): void;
}

/** iOS expands a wheel below the button. Android opens a dialog from a transparent picker over it. */
export function Select({ label, options, value, onChange }: SelectProps): ReactElement {
  const colors = useColors();
  const pickerRef = useRef<Picker<string>>(null);
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const hasWheel = Platform.OS === 'ios';

  function openPicker(): void {
    if (hasWheel) setIsWheelOpen(!isWheelOpen);
    else pickerRef.current?.focus();
  }

  return (
    <View>
      <PickerButton
        label={label}
        valueText={options.find((option) => option.value === value)?.label ?? ''}
        isOpen={isWheelOpen}
        onPress={openPicker}
      />
      {(isWheelOpen || !hasWheel) && (
        <Picker
          ref={pickerRef}
          accessibilityLabel={label}
          prompt={label}
          selectedValue={value}
          onValueChange={(nextValue) => onChange(nextValue)}
          style={!hasWheel && styles.overlay}
          itemStyle={[styles.wheelItem, { color: colors.textPrimary }]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
  wheelItem: { fontFamily: TEXT_STYLES.body.fontFamily, fontSize: TEXT_STYLES.body.fontSize },
});
