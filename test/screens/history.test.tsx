import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {listHistoryNames, openHistoryWith, pressButton, swipeRow} from '../support/browsingActions';
import {renderApp} from '../support/renderApp';

describe('History', () => {
  const NAMES = ['Saltmarket Square', 'Town Hall'];
  const NEWEST_FIRST = [...NAMES].reverse();

  test('lists the newest entry first', async () => {
    await renderApp();

    await openHistoryWith(NAMES);

    expect(listHistoryNames()).toEqual(NEWEST_FIRST);
  });

  test('restores a deleted entry to its position on Undo', async () => {
    await renderApp();
    await openHistoryWith(NAMES);
    await swipeRow('Saltmarket Square', -200);

    await pressButton('Undo');

    await waitFor(() => expect(listHistoryNames()).toEqual(NEWEST_FIRST));
  });

  test('keeps an entry after a short swipe', async () => {
    await renderApp();
    await openHistoryWith(NAMES);

    await swipeRow('Town Hall', -60);
    await swipeRow('Saltmarket Square', -200);

    await screen.findByText('Deleted Saltmarket Square');
    expect(listHistoryNames()).toEqual(['Town Hall']);
  });

  test('deletes an entry by its accessibility action', async () => {
    await renderApp();
    await openHistoryWith(NAMES);
    const row = screen.getByRole('button', {name: /^Town Hall, Saved/});

    await act(async () =>
      fireEvent(row, 'accessibilityAction', {nativeEvent: {actionName: 'delete'}}),
    );

    await waitFor(() => expect(listHistoryNames()).toEqual(['Saltmarket Square']));
  });

  test('keeps every entry when Clear all is cancelled', async () => {
    await renderApp();
    await openHistoryWith(NAMES);

    await pressButton('Clear all');
    await pressButton('Cancel');

    expect(listHistoryNames()).toEqual(NEWEST_FIRST);
  });
});
