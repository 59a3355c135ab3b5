import {listLabelledColumns} from '../../src/domain/barChart';

it('labels every column when a label fits its column', () => {
  expect(listLabelledColumns(4, 26, 20)).toEqual([1, 2, 3, 4]);
});

it('leaves out the first label when it would overlap the second', () => {
  expect(listLabelledColumns(6, 15, 20)).toEqual([2, 4, 6]);
});

it('labels every fifth day of a month on a small phone', () => {
  expect(listLabelledColumns(30, 8.2, 20)).toEqual([1, 5, 10, 15, 20, 25, 30]);
});

it('labels fewer days at 200% text', () => {
  expect(listLabelledColumns(30, 7.5, 40)).toEqual([1, 10, 20, 30]);
});
