import { annotateTemperatures } from './annotate-temperatures';

const getHints = (text) => annotateTemperatures(text).flatMap((segment) => segment.hint ?? []);

describe('annotateTemperatures', () => {
  test('splits the step after the temperature', () => {
    expect(annotateTemperatures('Heat the oven to 200°C and grease a tin.')).toEqual([
      { text: 'Heat the oven to 200°C', hint: '400°F · gas 6' },
      { text: ' and grease a tin.', hint: null },
    ]);
  });

  test('returns a step with no temperature as one segment', () => {
    expect(annotateTemperatures('Stir well.')).toEqual([{ text: 'Stir well.', hint: null }]);
  });

  test('puts the hint after the bracket that closes a setting', () => {
    expect(annotateTemperatures('Bake at 200°C (180°C fan).')[0].text).toBe('Bake at 200°C (180°C fan)');
  });

  test.each([
    '350°F',
    '350 °F',
    '350° F',
    '350F',
    '350 f',
    '350 degrees F',
    '350 deg. F',
    '350 degrees Fahrenheit',
    '350℉',
    '350\u00a0°F',
  ])('reads %j as Fahrenheit', (temperature) => {
    expect(getHints(`Bake at ${temperature}.`)).toEqual(['180°C · gas 4']);
  });

  test.each(['180°C', '180ºC', '180˚C', '180oC', '180C', '180c', '180℃', '180 degrees Celsius', '180 centigrade'])(
    'reads %j as Celsius',
    (temperature) => {
      expect(getHints(`Bake at ${temperature}.`)).toEqual(['350°F · gas 4']);
    },
  );

  test.each([
    ['gas mark 4', '180°C · 350°F'],
    ['Gas 7', '220°C · 425°F'],
    ['gas mark ½', '120°C · 250°F'],
    ['gas 1/4', '110°C · 225°F'],
    ['325°F', '160°C · gas 3'],
    ['170°C', '325°F · gas 3'],
    ['250°F', '120°C · gas ½'],
  ])('looks %j up in the conventional table', (temperature, expected) => {
    expect(getHints(`Heat the oven to ${temperature}`)).toEqual([expected]);
  });

  test.each([
    ['175°C', '350°F · gas 4'],
    ['210°C', '410°F · gas 6'],
    ['360°F', '180°C · gas 4'],
    ['550°F', '290°C'],
  ])('rounds %j, which the table lacks, to a dial setting', (temperature, expected) => {
    expect(getHints(`Heat the oven to ${temperature}`)).toEqual([expected]);
  });

  test.each([
    ['Bake at 180-200°C', '350–400°F · gas 4–6'],
    ['Bake at 350°F to 375°F', '180–190°C · gas 4–5'],
    ['Bake at 180C-200C', '350–400°F · gas 4–6'],
    ['Bake at gas 4-5', '180–190°C · 350–375°F'],
    ['Use water between 105 and 115°F', '41–46°C'],
  ])('converts both ends of the range in %j', (text, expected) => {
    expect(getHints(text)).toEqual([expected]);
  });

  test.each([
    'Bake at 160°C fan',
    'Bake at fan 160C',
    'Heat a fan oven to 160°C',
    'Bake at 160°C (fan-forced)',
    'Bake at 325°F convection',
  ])('gives the conventional setting for %j', (text) => {
    expect(getHints(text)).toEqual(['no fan: 180°C · 350°F · gas 4']);
  });

  test.each([
    ['200C/180C fan/gas 6', '400°F'],
    ['200C fan 180C', '400°F · gas 6'],
    ['220°C / gas mark 7', '425°F'],
    ['gas 4 or 180C', '350°F'],
    ['375°F (gas 5)', '190°C'],
  ])('adds only the scales that %j lacks', (setting, expected) => {
    expect(getHints(`Heat the oven to ${setting}.`)).toEqual([expected]);
  });

  test.each([
    ['Roast until the thigh reaches 165°F', '74°C'],
    ['Heat the oil to 350°F', '177°C'],
    ['Heat 2 inches of oil in a Dutch oven to 375°F', '191°C'],
    ['Deep-fry at 180°C', '356°F'],
    ['Boil the syrup to 240°F', '116°C'],
    ['Cook to 150°C on a sugar thermometer', '302°F'],
    ['Cook to 300°F (hard crack)', '149°C'],
    ['Hold the water at 62.5°C', '145°F'],
    ['Freeze at -18°C', '0°F'],
    ['Chill to 4°C', '39°F'],
  ])('converts %j exactly', (text, expected) => {
    expect(getHints(text)).toEqual([expected]);
  });

  test.each([
    'Toss in oil and roast at 350°F',
    'Bake the sugar cookies at 350°F',
    'Fry the chops, then move them to a 350°F oven',
    'Wait until the oven reaches 350°F',
    'Turn the heat down to 350°F',
    'Fry the onions. Cover and cook at 350°F for 2 hours.',
    'Bring to the boil, cover and cook at 350°F',
    'Oven -350°F',
  ])('treats %j as an oven setting', (text) => {
    expect(getHints(text)).toEqual(['180°C · gas 4']);
  });

  test('gives each end of a change its own hint', () => {
    expect(getHints('Reduce the oven from 220°C to 180°C')).toEqual(['425°F · gas 7', '350°F · gas 4']);
  });

  test('classifies each temperature of a step separately', () => {
    expect(getHints('Roast at 425°F until the centre is 130°F.')).toEqual(['220°C · gas 7', '54°C']);
  });

  test.each([
    'Bake at 350°F (175°C)',
    'Bake at 180°C/160°C fan/350°F/gas 4',
    'Bake at 160°C fan (350°F)',
    'Bake at 350°F, which is about 180°C',
    'Cook to 74C / 165F',
    'Bake at 350°F-375°F (180°C-190°C)',
  ])('gives no hint when %j has both scales', (text) => {
    expect(getHints(text)).toEqual([]);
  });

  test.each([
    'Add 2 C flour',
    'Add 1/2 c sugar',
    'Turn the tray 180 degrees',
    'Cut 40 cubes',
    'Add 50 fl oz',
    'Add 100 c.c. water',
    'Turn off the gas 5 minutes early',
  ])('finds no temperature in %j', (text) => {
    expect(getHints(text)).toEqual([]);
  });
});
