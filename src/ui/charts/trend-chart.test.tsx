import { fireEvent, render, screen } from '@testing-library/react-native';
import { LineChart } from 'react-native-chart-kit/v2';

import { TrendChart } from './trend-chart';

const points = [
  { date: new Date(2025, 2), value: 100 },
  { date: new Date(2026, 2), value: 125 },
];

function touchFirstPoint() {
  const onSelect = jest.fn();
  render(<TrendChart accessibilityLabel="LDL" points={points} onSelect={onSelect} />);
  const frame = screen.getByLabelText('LDL');
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width: 300 } } });
  screen.UNSAFE_getByType(LineChart).props.interaction.onSelect({ index: 0 });
  return { frame, onSelect };
}

it('selects a point once when the touch is released', () => {
  const { frame, onSelect } = touchFirstPoint();

  fireEvent(frame, 'pointerUp');
  fireEvent(frame, 'touchEnd');

  expect(onSelect.mock.calls).toEqual([[0]]);
});

it('selects nothing when scrolling cancels the touch', () => {
  const { frame, onSelect } = touchFirstPoint();

  fireEvent(frame, 'touchCancel');
  fireEvent(frame, 'touchEnd');

  expect(onSelect).not.toHaveBeenCalled();
});
