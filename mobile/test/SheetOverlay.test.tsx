import { act, render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { SheetOverlay } from '@/components/ui/SheetOverlay';

jest.mock('@/contexts/platform', () => ({ usePlatform: () => ({ screenReader: { moveFocus: jest.fn() } }) }));
jest.useFakeTimers();

// The drag gesture attaches on mount, and iOS has no native view to attach it to under display: none.
test('a closed sheet keeps its native views, and hides them from screen readers', async () => {
  const renderSheet = (isOpen) => <SheetOverlay isOpen={isOpen} onClose={jest.fn()} title="Goal" />;
  const hasDisplayNone = ({ props }) => StyleSheet.flatten(props.style)?.display === 'none';
  render(renderSheet(false));
  for (const isOpen of [false, true, false, true]) {
    screen.rerender(renderSheet(isOpen));
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    expect(screen.getByText('Goal', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.UNSAFE_root.findAll(hasDisplayNone)).toHaveLength(0);
    expect(screen.queryAllByText('Goal')).toHaveLength(isOpen ? 1 : 0);
  }
});
