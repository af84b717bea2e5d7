import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { PagedList } from './PagedList';

describe('PagedList', () => {
  it('mounts only the rows near the screen out of 1,000', async () => {
    const items = Array.from({ length: 1000 }, (_, index) => ({ id: `Row ${index}` }));
    const mountedIds = new Set();
    jest.useFakeTimers();

    render(
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <PagedList
          query={{}}
          items={items}
          renderItem={({ item }) => (
            <Profiler id={item.id} onRender={(id) => mountedIds.add(id)}>
              <Text>{item.id}</Text>
            </Profiler>
          )}
        />
      </SafeAreaInsetsContext>,
    );

    await act(() => jest.runAllTimersAsync());

    // Under Jest the list is 900 points high and a row 100, so Row 8 is the last one in view.
    expect(screen.getByText('Row 8')).toBeOnTheScreen();
    expect(mountedIds.size).toBeLessThan(30);
  });
});
