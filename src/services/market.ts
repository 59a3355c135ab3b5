import {sendRequest} from './apiClient';

export function fetchMarketRates() {
  return sendRequest('GET /market/rates');
}
