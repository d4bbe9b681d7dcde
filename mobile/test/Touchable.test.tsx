import { render, screen } from '@testing-library/react-native';
import { Touchable } from '@/components/ui/Touchable';

test("a summary's wrapper takes the flex container styles, but not the padding", () => {
  const flexStyle = { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', columnGap: 8, rowGap: 2 };
  render(<Touchable summary="Message" style={[flexStyle, { padding: 10 }]} />);
  expect(screen.getByLabelText('Message')).toHaveStyle(flexStyle);
  expect(screen.getByLabelText('Message')).not.toHaveStyle({ padding: 10 });
});
