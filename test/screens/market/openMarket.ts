import {InMemoryApi} from '../../../dev/inMemoryApi/InMemoryApi';
import {studentProfile} from '../../../dev/inMemoryApi/profiles';
import {renderApp} from '../../support/renderApp';
import {pressControl} from '../../support/userActions';

/** Opens the Market for a student with 100 ARTS at a rate of 0.12. */
export async function openMarket(configureApi?: (api: InMemoryApi) => void) {
  const api = new InMemoryApi();
  api.state.sync.wallet.clubCoins = 100;
  configureApi?.(api);
  await renderApp({profile: studentProfile, api});
  await pressControl('tab', 'Market');
  return api;
}
