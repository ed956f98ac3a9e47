import { findMeasurements } from './find-measurements';

describe('findMeasurements', () => {
  test.each([
    ['Add 200 g of the flour and ½ cup milk.', ['200 g', '½ cup']],
    ['Rub in 50g/2oz butter', ['50g', '2oz']],
    ['Loosen with 2 to 3 tbsp water', ['2 to 3 tbsp']],
    ['Pour in 1 1/2 pints, then 4 fl oz.', ['1 1/2 pints', '4 fl oz']],
    ['Top up to 1,5 litres', ['1,5 litres']],
    ['Use 2x400g tins', ['400g']],
    ['Add 4\u00a0fl\u00a0oz cream', ['4\u00a0fl\u00a0oz']],
    ['Sift in 2 C flour', ['2 C']],
  ])('lists the weights and volumes in %j as written', (text, expected) => {
    expect(findMeasurements(text)).toEqual(expected);
  });

  test.each([
    'Bake at 180C for 20 minutes',
    'Heat the oven to 200 C.',
    'Cut into 2 cm cubes',
    'Add 2 large eggs and 3 cloves',
    'Give it 2 good turns',
    '',
  ])('finds nothing in %j', (text) => {
    expect(findMeasurements(text)).toEqual([]);
  });
});
