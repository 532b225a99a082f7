import {isValidAspect, listAspectOptions} from '../../../domain/cropAspect';
import {parseCustomAspect} from '../../../domain/customAspect';
import {parseTitle} from '../../../domain/study';

describe('parseCustomAspect', () => {
  test.each([
    ['11', '14', '11:14'],
    ['29,7', '21', '29.7:21'],
    [' 8.50 ', '11.', '8.5:11'],
    ['1 200', '1\u00a0000', '1200:1000'],
    [',5', '1', '0.5:1'],
    ['２９．７', '２１', '29.7:21'],
    ['٢٩٫٧', '۲۱', '29.7:21'],
    ['0.35', '0.07', '0.35:0.07'],
  ])('reads %j and %j as %s', (width, height, aspect) => {
    expect(parseCustomAspect(width, height)).toEqual({aspect});
    expect(isValidAspect(aspect)).toBe(true);
  });

  test.each([
    ['', ' ', {width: 'empty', height: 'empty'}],
    ['0', '4', {width: 'zero'}],
    ['4', '-3', {height: 'negative'}],
    ['8 1/2', '11', {width: 'notNumber'}],
    ['1,2,3', '0x10', {width: 'notNumber', height: 'notNumber'}],
    ['51', '10', {ratio: 'tooWide'}],
    ['1', '5.01', {ratio: 'tooTall'}],
  ])('rejects %j and %j with %j', (width, height, errors) => {
    expect(parseCustomAspect(width, height)).toEqual({errors});
  });
});

test.each([
  ['5:4', 'free 1:1 5:4 3:4 2:3 16:9'],
  ['11:14', 'free 1:1 4:5 3:4 2:3 16:9 11:14'],
])('with %s selected the aspect options are %s', (aspect, expected) => {
  expect(listAspectOptions(aspect).join(' ')).toBe(expected);
});

describe('parseTitle', () => {
  test('trims whitespace', () => {
    expect(parseTitle('\u3000 Block-in \n')).toEqual({title: 'Block-in'});
  });

  test('rejects a blank title', () => {
    expect(parseTitle('   ')).toEqual({error: 'empty'});
  });

  test.each(['a', '絵', 'कि', 'e\u0301', '👩‍🎨'])(
    'counts %s as one character',
    character => {
      expect(parseTitle(character.repeat(60))).toEqual({
        title: character.repeat(60),
      });
      expect(parseTitle(character.repeat(61))).toEqual({error: 'tooLong'});
    },
  );
});
