import { fireEvent, render, screen } from '@testing-library/react-native';
import TextField from './TextField';

test('a wrapping field replaces pasted line breaks with spaces', () => {
  const onChangeText = jest.fn();
  render(<TextField wrapsText label="Ürün adı" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Ürün adı'), 'Damla\r\n20 ml');

  expect(onChangeText).toHaveBeenCalledWith('Damla 20 ml');
});
