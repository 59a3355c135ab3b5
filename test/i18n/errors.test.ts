import {i18n} from '../../src/i18n';
import {translateError} from '../../src/i18n/errors';
import {ApiError} from '../../src/services/ApiError';

beforeEach(() => i18n.changeLanguage('en'));

it('translates an error by its code', () => {
  const error = new ApiError(403, {
    code: 'not_enrolled',
    message: 'profile is not active',
  });

  expect(translateError(error)).toBe('Ask your administrator to enrol you');
});

it.each([
  [
    'an unknown code',
    new ApiError(409, {code: 'from_newer_server', message: ''}),
  ],
  ['an exception', new TypeError('value is undefined')],
])('uses the general text for %s', (_, error) => {
  expect(translateError(error)).toBe(
    'Something went wrong. Try again in a moment.',
  );
});
