import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GuardedFlashList } from '@/components/ui/GuardedFlashList';

jest.useFakeTimers();

function sendStaleLayoutEvent(List) {
  const createList = (data) => <List data={data} renderItem={({ item }) => <Text>{item}</Text>} />;
  render(createList(['Only item']));
  let cell = screen.getByText('Only item');
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  screen.rerender(createList([]));
  onLayout({ nativeEvent: { layout: { width: 320, height: 44 } } });
}

test("a removed cell's late layout event is ignored", () => {
  expect(() => sendStaleLayoutEvent(GuardedFlashList)).not.toThrow();
});

test('FlashList itself throws on that event, so the guard is still needed', () => {
  expect(() => sendStaleLayoutEvent(FlashList)).toThrow('index out of bounds');
});
