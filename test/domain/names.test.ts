import {getFirstName, getInitials} from '../../src/domain/names';

it.each([
  ['Amina Rahman', 'A\u200cR'],
  ['muhammad  bin  yusuf ', 'M\u200cY'],
  ['Sukarno', 'S'],
  ['مريم سعيد', 'م\u200cس'],
])('takes the initials of "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

it('takes the first word as the first name', () => {
  expect(getFirstName(' Amina Rahman')).toBe('Amina');
});
