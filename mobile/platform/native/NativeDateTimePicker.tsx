import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useThemeName } from '@/contexts/theme';
import type { DateTimePickerProps } from '../DateTimePickerProps';

function AndroidDialogPicker({ mode, isOpen, value, onChange, onClose }: DateTimePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      timeZoneName: 'GMT',
      is24Hour: true,
      onDismiss: onClose,
      onValueChange(_event, date) {
        onChange(date);
        onClose();
      },
    }),
  );
  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);
  return null;
}

function IosPickerContent({ mode, value, onChange, onClose }: DateTimePickerProps): ReactNode {
  const [pendingValue, setPendingValue] = useState(value);

  function confirmValue(): void {
    onChange(pendingValue);
    onClose();
  }

  return (
    <>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={pendingValue}
        timeZoneName="GMT"
        themeVariant={useThemeName()}
        onValueChange={(_event, date) => setPendingValue(date)}
        style={styles.picker}
      />
      <Button label="Done" onPress={confirmValue} />
    </>
  );
}

function IosSheetPicker(props: DateTimePickerProps): ReactNode {
  return (
    <Sheet isOpen={props.isOpen} onClose={props.onClose} title={props.title}>
      <IosPickerContent {...props} />
    </Sheet>
  );
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDialogPicker : IosSheetPicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
