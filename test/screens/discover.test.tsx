import { screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as seatTag from '../../src/components/classes/seatTag';
import {
  BARCELONA_TITLE,
  createSampleClasses,
  expectListedTitles,
  LISBON_TITLE,
  ONLINE_TITLE,
  renderAppAsStudent,
} from '../support/discovery';
import { enterText, pickDateOrTime, pressButton, pressControl } from '../support/interactions';
import { delayRequests, failRequests } from '../support/renderApp';

const SEARCH_LABEL = 'Search classes or teachers';
const ALL_TITLES = [ONLINE_TITLE, BARCELONA_TITLE, LISBON_TITLE];

beforeEach(async () => {
  await createSampleClasses();
  await renderAppAsStudent();
  await expectListedTitles(ALL_TITLES);
});

describe('Discover search', () => {
  it('lists the classes that match the search text', async () => {
    await enterText(SEARCH_LABEL, 'tomas');

    await expectListedTitles([ONLINE_TITLE]);
  });

  it('renders no unchanged row while the user types, or when the results arrive', async () => {
    // A row calls this function once each time that it renders.
    const getSeatTag = jest.spyOn(seatTag, 'getSeatTag');

    for (const searchText of ['m', 'me', 'med']) await enterText(SEARCH_LABEL, searchText);
    await expectListedTitles([ONLINE_TITLE]);
    await pressButton('Clear search');
    await expectListedTitles(ALL_TITLES);

    const renderedTitles = getSeatTag.mock.calls.map(([yogaClass]) => yogaClass.title);
    expect(renderedTitles.sort()).toEqual([LISBON_TITLE, BARCELONA_TITLE]);
  });

  it('keeps the newer results when an earlier response arrives late', async () => {
    const sendRequest = jest.spyOn(axios, 'request');
    let releaseRequest;
    delayRequests(
      ({ params }) => params?.searchText === 'hatha',
      () => new Promise((resolve) => (releaseRequest = resolve)),
    );
    await enterText(SEARCH_LABEL, 'hatha');
    await waitFor(() => expect(releaseRequest).toBeDefined());
    await enterText(SEARCH_LABEL, 'seaside');
    await expectListedTitles([BARCELONA_TITLE]);

    releaseRequest();
    await Promise.all(sendRequest.mock.results.map(({ value }) => value));

    await expectListedTitles([BARCELONA_TITLE]);
  });

  it('keeps the search text through a failure and its retry', async () => {
    const restoreRequests = failRequests(({ url }) => url === '/classes');
    await enterText(SEARCH_LABEL, 'hatha');
    await screen.findByText('We couldn’t load classes');
    restoreRequests();

    await pressButton('Try again');

    await expectListedTitles([LISBON_TITLE]);
  });
});

describe('Discover filters', () => {
  it('lists the classes of the selected day', async () => {
    await pressControl('radio', /^Wednesday,? 9 June/);

    await expectListedTitles([ONLINE_TITLE]);
  });

  it('lists the classes of the selected categories', async () => {
    for (const name of ['Category', 'Vinyasa', 'Hatha', 'Show classes']) await pressButton(name);

    await expectListedTitles([BARCELONA_TITLE, LISBON_TITLE]);
  });

  it('includes both days of a date range', async () => {
    await pressButton('Filters');
    await pickDateOrTime('From', '2027-06-10');
    await pickDateOrTime('To', '2027-06-12');
    await pressButton('Show classes');

    await expectListedTitles([BARCELONA_TITLE, LISBON_TITLE]);
  });

  it('includes free classes up to a maximum typed with a comma', async () => {
    await pressButton('Price');
    await enterText('Max', '17,50');
    await pressButton('Show classes');

    await expectListedTitles([ONLINE_TITLE, LISBON_TITLE]);
  });

  it.each([
    ['20', '10', 'Max is below Min'],
    ['ten', '', 'Enter an amount, such as 18'],
  ])('refuses a price from %j to %j', async (minText, maxText, expectedError) => {
    await pressButton('Price');
    await enterText('Min', minText);
    await enterText('Max', maxText);
    await pressButton('Show classes');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it('refuses a date range that ends before it starts', async () => {
    await pressButton('Filters');
    await pickDateOrTime('From', '2027-06-12');
    await pickDateOrTime('To', '2027-06-10');
    await pressButton('Show classes');

    expect(await screen.findByText('This is before the first day')).toBeOnTheScreen();
  });

  describe('with the online format', () => {
    beforeEach(async () => {
      await pressButton('Format');
      await pressControl('radio', 'Online');
      await pressButton('Show classes');
      await expectListedTitles([ONLINE_TITLE]);
      await waitFor(() => expect(screen.queryByText('Show classes')).not.toBeOnTheScreen());
    });

    it("lists every class after the filter's chip is removed", async () => {
      await pressButton('Remove filter: Online');

      await expectListedTitles(ALL_TITLES);
    });

    it('lists every class after Reset', async () => {
      for (const name of ['Filters, 1 active', 'Reset', 'Show classes']) await pressButton(name);

      await expectListedTitles(ALL_TITLES);
    });

    it('disables the distance', async () => {
      await pressButton('Distance');

      expect(await screen.findByRole('radio', { name: '5 km' })).toBeDisabled();
    });

    it('clears the filters and the search text from the empty state', async () => {
      await enterText(SEARCH_LABEL, 'hatha');
      await screen.findByText('No classes match — widen filters');

      await pressButton('Clear filters');

      await expectListedTitles(ALL_TITLES);
    });
  });
});
