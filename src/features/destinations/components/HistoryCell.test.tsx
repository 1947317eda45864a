import { render, screen } from '@testing-library/react-native';
import { HistoryCell } from './HistoryCell';

test('a layout event from before a deletion reaches the handler of the new index', () => {
  const [oldHandler, newHandler] = [jest.fn(), jest.fn()];
  render(<HistoryCell testID="cell" onLayout={oldHandler} />);
  const deliverEvent = screen.getByTestId('cell').props.onLayout;
  screen.rerender(<HistoryCell testID="cell" onLayout={newHandler} />);

  deliverEvent({});

  expect(oldHandler).not.toHaveBeenCalled();
  expect(newHandler).toHaveBeenCalledTimes(1);
});
