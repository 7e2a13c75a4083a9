import { render, screen, userEvent } from '@testing-library/react-native';
import '../../i18n';
import CalendarSheet from './CalendarSheet';

const renderSheet = onSelect =>
  render(
    <CalendarSheet
      title="SKT"
      minDate="2028-03-15"
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );

test('a day of a later year is selected as an ISO date', async () => {
  const onSelect = jest.fn();
  renderSheet(onSelect);

  await userEvent.press(screen.getByRole('button', { name: 'Sonraki yıl' }));
  await userEvent.press(screen.getByRole('button', { name: '1 Mar 2029' }));

  expect(onSelect).toHaveBeenCalledWith('2029-03-01');
});

test('a day before minDate is disabled', () => {
  renderSheet(jest.fn());

  expect(screen.getByRole('button', { name: '14 Mar 2028' })).toBeDisabled();
});
