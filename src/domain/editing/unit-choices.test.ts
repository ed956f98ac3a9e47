import { UNIT_CODES, UNIT_SYSTEMS } from '../quantities/units';
import { listUnitChoiceGroups } from './unit-choices';

test.each(UNIT_SYSTEMS)('a %s recipe is offered every unit exactly once', (unitSystem) => {
  const choices = listUnitChoiceGroups(unitSystem).flatMap((group) => group.choices);

  const units = choices.filter(({ size }) => size === null).map(({ unit }) => unit);
  expect(units.sort()).toEqual([...UNIT_CODES].sort());
});

test('the four sizes are offered beside the plain count', () => {
  const sizeGroup = listUnitChoiceGroups('metric').find(({ kind }) => kind === 'sizes');

  expect(sizeGroup?.choices.map(({ size }) => size)).toEqual([null, 'small', 'medium', 'large', 'xlarge']);
});
