import { fireEvent, render, screen } from '@testing-library/react-native';
import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, StyleSheet } from 'react-native';
import { FadingScrollView } from '@/components/ui/FadingScrollView';

jest.mock('@/components/ui/Icon', () => {
  const { Text } = jest.requireActual('react-native');
  return { Icon: ({ name }) => <Text>{name}</Text> };
});

function renderScrolledView(contentWidth, offset) {
  render(<FadingScrollView headingHeight={34}>{null}</FadingScrollView>);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 200 } } });
  fireEvent(scrollView, 'contentSizeChange', contentWidth);
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { x: offset } } });
}

test.each([
  { contentWidth: 200, offset: 0, expectedArrows: [] },
  { contentWidth: 204, offset: 0, expectedArrows: [] },
  { contentWidth: 300, offset: 0, expectedArrows: ['chevron-forward'] },
  { contentWidth: 300, offset: 50, expectedArrows: ['chevron-back', 'chevron-forward'] },
  { contentWidth: 300, offset: 100, expectedArrows: ['chevron-back'] },
])(
  'content $contentWidth wide at offset $offset in a 200-wide view shows $expectedArrows',
  ({ contentWidth, offset, expectedArrows }) => {
    renderScrolledView(contentWidth, offset);

    expect(screen.queryAllByText(/^chevron/).map(({ props }) => props.children)).toEqual(expectedArrows);
  },
);

test("an arrow's background fades out, so that it clips no heading's letter into another", () => {
  renderScrolledView(300, 50);

  const arrowBackgrounds = screen
    .UNSAFE_getAllByType(LinearGradient)
    .filter(({ props }) => StyleSheet.flatten(props.style).height === 34);
  expect(arrowBackgrounds.map(({ props }) => props.colors.at(-1))).toEqual(['#ffffff00', '#ffffff00']);
});
