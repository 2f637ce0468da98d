import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, typeText } from '../../../../dev/testing/renderApp';
import { renderOfflineApp } from '../../../../dev/testing/taskRows';

async function searchOffline(query: string) {
  await renderOfflineApp([{ title: 'Meet Zoë', notes: 'At the café' }, { title: 'Pay rent' }]);
  await pressButton('Search');
  await typeText('Search reminders', query);
}

describe('SearchScreen', () => {
  it('lists only the task whose notes match', async () => {
    await searchOffline('CAFE');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Meet Zoë');
  });

  it('quotes a query that matches nothing', async () => {
    await searchOffline('dentist');

    expect(screen.getByText(/^Nothing matches “dentist”/)).toBeOnTheScreen();
  });

  it('returns to the hint when the query is cleared', async () => {
    await searchOffline('rent');

    await pressButton('Clear search');

    expect(screen.getByText(/^Find a reminder by its title or notes/)).toBeOnTheScreen();
  });

  it('moves a completed result to History', async () => {
    await searchOffline('rent');

    await pressControl('checkbox', 'Pay rent');

    expect(await screen.findByRole('heading', { name: 'History' })).toBeOnTheScreen();
  });
});
