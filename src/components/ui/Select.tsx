import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Touchable } from './Touchable';
import { colors, sizes } from '../../theme';

const NO_SELECTION = -1;

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: NoInfer<Value> | undefined;
  onChange: (value: NoInfer<Value>) => void;
}

interface Props<Value> extends ChoiceProps<Value> {
  /** What the closed control looks like. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Opens the platform's picker. Options are passed to it by index, so values can be of any type. */
export function Select<Value>({
  label,
  options,
  value,
  onChange,
  children,
  style,
}: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [wheelIndex, setWheelIndex] = useState<number | null>(null);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const items = options.map((option, index) => (
    <Picker.Item key={index} label={option.label} value={index} />
  ));

  function selectIndex(index: number): void {
    const option = options[index];
    setWheelIndex(null);
    if (option && index !== selectedIndex) onChange(option.value);
  }

  // The iOS picker is an inline wheel, which needs a dialog around it.
  if (Platform.OS === 'ios') {
    return (
      <>
        <Touchable
          aria-label={label}
          aria-valuetext={options[selectedIndex]?.label}
          onPress={() => setWheelIndex(Math.max(selectedIndex, 0))}
          style={[styles.control, style]}
        >
          {children}
        </Touchable>
        {wheelIndex !== null && (
          <Dialog
            title={label}
            onClose={() => setWheelIndex(null)}
            footer={
              <Button label={t('common.done')} onPress={() => selectIndex(wheelIndex)} grow />
            }
          >
            <Picker
              accessibilityLabel={label}
              selectedValue={wheelIndex}
              onValueChange={(index) => setWheelIndex(Number(index))}
              itemStyle={styles.wheelItem}
            >
              {items}
            </Picker>
          </Dialog>
        )}
      </>
    );
  }
  // Elsewhere the picker opens its own list. It lies invisibly over the control to take the press.
  return (
    <View style={[styles.control, style]}>
      <View aria-hidden>{children}</View>
      <View style={StyleSheet.absoluteFill}>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          selectedValue={selectedIndex}
          onValueChange={(index) => selectIndex(Number(index))}
          style={styles.overlay}
        >
          {selectedIndex === NO_SELECTION && (
            <Picker.Item label={t('common.choose')} value={NO_SELECTION} />
          )}
          {items}
        </Picker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  overlay: { flex: 1, opacity: 0 },
  wheelItem: { color: colors.text },
});
