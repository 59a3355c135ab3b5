import {fireEvent, screen} from '@testing-library/react-native';
import {marketHandlers} from '../../../dev/inMemoryApi/handlers/market';
import {studentProfile} from '../../../dev/inMemoryApi/profiles';
import {refuseRequest} from '../../../dev/inMemoryApi/refuseRequest';
import {advanceTime, renderApp, setOnline} from '../../support/renderApp';
import {pressButton, pressControl} from '../../support/userActions';
import {openMarket} from './openMarket';

describe('Market', () => {
  it('lists nine coins with their rate and 24-hour change', async () => {
    await openMarket();

    expect(
      screen.getAllByRole('button', {name: /0\.1200, Up 20\.0% in 24 hours/}),
    ).toHaveLength(9);
  });

  it("highlights the wallet's club with its balance", async () => {
    await openMarket(api => {
      api.state.sync.wallet.clubId = 4;
    });

    expect(screen.getByRole('button', {name: /^KITB/})).toHaveTextContent(
      /Your club/,
    );
    expect(screen.getByText('100 KITB')).toBeOnTheScreen();
  });

  it('loads the new rates by itself after the next update', async () => {
    const api = await openMarket();
    expect(screen.getByText(/next update 15:15/)).toBeOnTheScreen();

    api.state.market.rate = '0.0900';
    await advanceTime(16 * 60_000);

    expect(
      screen.getByRole('button', {name: /^ARTS.*0\.0900, Down 10\.0%/}),
    ).toBeOnTheScreen();
  });

  it('disables Exchange offline and shows the age of the cached rates', async () => {
    const api = await openMarket();

    await setOnline(api, false);

    expect(screen.getByRole('button', {name: 'Exchange'})).toBeDisabled();
    expect(screen.getByText('Exchange needs a connection')).toBeOnTheScreen();
    expect(screen.getByText('Last updated 15:00')).toBeOnTheScreen();
  });

  it('says that Exchange needs a connection when no rates are cached', async () => {
    const {api} = await renderApp({profile: studentProfile});
    await setOnline(api, false);

    await pressControl('tab', 'Market');

    expect(screen.getByText('Exchange needs a connection')).toBeOnTheScreen();
  });

  it('disables Exchange after the last day', async () => {
    await openMarket(api => {
      api.state.market.isClosed = true;
    });

    expect(screen.getByRole('button', {name: 'Exchange'})).toBeDisabled();
    expect(
      screen.getByText('Exchange closed when Ramadan ended'),
    ).toBeOnTheScreen();
  });

  it('loads the rates on Retry after a failure', async () => {
    const {handlers} = await openMarket(api => {
      api.handlers['GET /market/rates'] = () =>
        refuseRequest(500, 'internal_error');
    });
    await advanceTime(2000);

    Object.assign(handlers, marketHandlers);
    await pressButton('Retry');

    expect(screen.getByText('100 ARTS')).toBeOnTheScreen();
  });
});

describe('coin detail', () => {
  beforeEach(async () => {
    await openMarket();
    await pressButton(/^TECH/);
  });

  it('shows the high and the low', () => {
    expect(screen.getByLabelText('24 h high, 0.1300')).toBeOnTheScreen();
    expect(screen.getByLabelText('24 h low, 0.1000')).toBeOnTheScreen();
  });

  it("explains the rate by the club's activity", () => {
    expect(
      screen.getByText(/more active than the average club/),
    ).toBeOnTheScreen();
  });

  it('reads out the tick that is touched', () => {
    const chart = screen.getByTestId('rate-chart');
    fireEvent(chart, 'layout', {nativeEvent: {layout: {width: 200}}});

    fireEvent(chart, 'responderMove', {nativeEvent: {locationX: 95}});

    expect(screen.getByRole('slider')).toHaveAccessibilityValue({
      text: 'Rate at 14:00, 0.1300',
    });
  });

  it('lets a screen reader step to earlier ticks', () => {
    fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    });

    expect(screen.getByText('Rate at 13:00')).toBeOnTheScreen();
  });

  it("offers no Exchange for another club's coin", () => {
    expect(screen.queryByRole('button', {name: 'Exchange'})).toBeNull();
  });
});
