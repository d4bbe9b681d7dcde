import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { ClockField } from '@/components/forms/ClockField';
import { PlatformContext } from '@/contexts/platform';

function StatefulClockField() {
  const [value, setValue] = useState({ minutes: 4, seconds: 0 });
  return <ClockField title="Clock" value={value} onChange={setValue} />;
}

test('seconds have two digits, except while they are being typed', () => {
  render(
    <PlatformContext value={{}}>
      <StatefulClockField />
    </PlatformContext>,
  );
  const secondsInput = screen.getByLabelText('Seconds');
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('4');
  expect(secondsInput).toHaveDisplayValue('00');
  fireEvent.changeText(secondsInput, '5');
  expect(secondsInput).toHaveDisplayValue('5');
  fireEvent(secondsInput, 'blur');
  expect(secondsInput).toHaveDisplayValue('05');
});
