import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { buildPage } from '../../../test/factories/common';
import '../../i18n';
import PagedList from './PagedList';

const ROW_COUNT = 1000;
const ROW_HEIGHT = 100;
const VIEWPORT = { x: 0, y: 0, width: 390, height: 800 };
const CONTENT_SIZE = { width: VIEWPORT.width, height: ROW_COUNT * ROW_HEIGHT };
// FlatList's default window is 21 viewports, here 168 rows, and it keeps the first 10 rows.
const MAX_MOUNTED_ROW_COUNT = 180;

const renderRow = ({ item }) => <Text>Row {item.id}</Text>;

const getRowLayout = (rows, index) => ({
  index,
  length: ROW_HEIGHT,
  offset: index * ROW_HEIGHT,
});

const listMountedRows = () => screen.getAllByText(/^Row /);

/** FlatList mounts one batch of rows per timer. */
const mountPendingRows = () => {
  while (jest.getTimerCount() > 0) {
    act(() => jest.runOnlyPendingTimers());
  }
};

const renderLongList = () => {
  const rows = Array.from({ length: ROW_COUNT }, (_, id) => ({ id }));
  render(
    <PagedList
      testID="list"
      query={{ data: { pages: [buildPage(rows)] } }}
      renderItem={renderRow}
      getItemLayout={getRowLayout}
    />,
  );
  const list = screen.getByTestId('list');
  fireEvent(list, 'layout', { nativeEvent: { layout: VIEWPORT } });
  fireEvent(list, 'contentSizeChange', CONTENT_SIZE.width, CONTENT_SIZE.height);
  mountPendingRows();
  return list;
};

test('a list of 1,000 rows mounts only those near the viewport', () => {
  renderLongList();

  expect(screen.getByText('Row 20')).toBeOnTheScreen();
  expect(listMountedRows().length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('scrolling to row 500 unmounts the rows far above it', () => {
  const list = renderLongList();

  fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: 500 * ROW_HEIGHT },
      contentSize: CONTENT_SIZE,
      layoutMeasurement: VIEWPORT,
    },
  });
  mountPendingRows();

  expect(screen.getByText('Row 500')).toBeOnTheScreen();
  expect(listMountedRows().length).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});

test('the empty result of the previous search does not stand for the next one', () => {
  render(
    <PagedList
      query={{ data: { pages: [buildPage([])] }, isPlaceholderData: true }}
      emptyState={<Text>No matches</Text>}
    />,
  );

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByText('No matches')).not.toBeOnTheScreen();
});
