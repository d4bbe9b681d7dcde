import Ionicons from '@expo/vector-icons/Ionicons';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { buildScorecard } from '@homestand/domain/sports/bowling/frames';
import { Field } from '@/components/forms/Field';
import { SwitchRow } from '@/components/forms/SwitchRow';
import { BowlingScorecard } from '@/components/scoring/panels/BowlingScorecard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { PlatformContext } from '@/contexts/platform';
import { findScreenReaderViolations, listSpokenLabels } from './support/screenReader';
import { waitUntil } from './support/waitUntil';

// Otherwise each icon updates its state outside act() once its font has loaded.
beforeAll(() => Ionicons.loadFont());

test('bowling frames read by name with their running totals', () => {
  render(<BowlingScorecard scorecard={buildScorecard([10, 7, 3, 9, 0])} />);
  expect(listSpokenLabels(screen.toJSON())).toEqual([
    'Frame 4, 48 pins. 1st: strike, total 20. 2nd: 7, spare, total 39. 3rd: 9, miss, total 48',
  ]);
});

test('a switch row is one control', () => {
  const onChange = jest.fn();
  render(<SwitchRow title="Live table" subtitle="2 games in play" value={false} onChange={onChange} />);
  expect(listSpokenLabels(screen.toJSON())).toEqual(['Live table, 2 games in play']);
  fireEvent.press(screen.getByRole('switch', { checked: false }));
  expect(onChange.mock.calls).toEqual([[true]]);
});

test('errors that appear together are one announcement', async () => {
  render(
    <>
      <Field label="Name" error="Enter a name." />
      <Notice tone="error" message="Not saved." />
    </>,
  );
  await waitUntil(() =>
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Name: Enter a name.\nNot saved.']]),
  );
});

test('a sheet takes the focus when it has opened, and hides the sheet beneath it', () => {
  const screenReader = { moveFocus: jest.fn() };
  render(
    <PlatformContext value={{ screenReader }}>
      <Sheet isOpen title="Lower" />
      <Sheet isOpen title="Upper" />
    </PlatformContext>,
  );
  expect(listSpokenLabels(screen.toJSON())).toEqual(['Upper', 'Close']);
  fireEvent(screen.getByRole('heading', { name: 'Upper' }), 'change', 0);
  expect(screenReader.moveFocus).toHaveBeenCalledTimes(1);
});

test('findScreenReaderViolations reports nested and unlabelled controls', () => {
  render(
    <>
      <Touchable summary="Card">
        <Button label="Follow" />
      </Touchable>
      <Touchable />
    </>,
  );
  expect(findScreenReaderViolations(screen.toJSON())).toEqual([
    '"Follow" is unreachable inside "Card"',
    'unlabelled button',
  ]);
});
