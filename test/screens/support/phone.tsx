import { Pressable, Text, TextInput, View } from 'react-native';

function Map({ label, pins, onPinPress }) {
  return (
    <View aria-label={label}>
      {pins.map((pin) => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={pin.title}
          onPress={() => onPinPress?.(pin)}
        >
          <Text>{pin.count ?? pin.label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

function DatePicker({ onClose }) {
  return <TextInput testID="date-input" onChangeText={onClose} />;
}

const resolving = (value?) => jest.fn().mockResolvedValue(value);

export const standInPhone = (tappedReminder) => ({
  Map,
  DatePicker,
  shareText: resolving(),
  shareFile: resolving(),
  eraseSharedFiles: resolving(),
  sharePdf: resolving(),
  print: resolving(),
  openLink: resolving(),
  paymentBrowser: { open: resolving(), dismiss: jest.fn() },
  reminders: {
    replaceAll: resolving(true),
    onOpen: jest.fn((open) => {
      if (tappedReminder) open(tappedReminder);
      return () => {};
    }),
  },
  watchConnectivity: jest.fn(() => () => {}),
  locate: resolving(null),
});
