import { act, render, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SheetOverlay } from '@/components/ui/SheetOverlay';

jest.mock('@/contexts/platform', () => ({ usePlatform: () => ({ screenReader: { moveFocus: jest.fn() } }) }));
jest.useFakeTimers();

test('the drag gesture mounts only while the sheet has native views', async () => {
  const renderSheet = (isOpen) => <SheetOverlay isOpen={isOpen} onClose={jest.fn()} title="Goal" />;
  render(renderSheet(false));
  for (const isOpen of [false, true, false, true]) {
    screen.rerender(renderSheet(isOpen));
    await act(() => jest.advanceTimersByTimeAsync(1_000));
    expect(screen.UNSAFE_queryAllByType(GestureDetector)).toHaveLength(isOpen ? 1 : 0);
  }
});
