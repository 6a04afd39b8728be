import { CONCENTRATION_FORMS, MEDICATION_FORMS } from '@evenkeel/domain/medications';
import {
  findTermCode,
  listCatalogStrengthsMg,
  searchMedications,
} from '@evenkeel/domain/medicationSearch';
import catalog from '../../domain/src/medicationCatalog.json';

test.each([
  ['leve', 'Levetiracetam'],
  [' KEPPRA 500mg', 'Keppra'],
  ['kepra', 'Keppra'],
  ['lamotrogine', 'Lamotrigine'],
  ['divalproex', 'Valproate'],
  ['Depakote ER', 'Depakote XR'],
  ['keppra-xr', 'Keppra XR'],
  ['clob', 'Clobazam'],
  ['vitamin d', 'Cholecalciferol'],
])('"%s" finds %s first', (text, expectedName) => {
  expect(searchMedications(text)[0].name).toBe(expectedName);
});

test.each(['', 'aspirin', '???'])('"%s" finds nothing', (text) => {
  expect(searchMedications(text)).toEqual([]);
});

test('offers no concentration as a strength', () => {
  const namesWithStrengths = catalog
    .filter(({ name }) =>
      CONCENTRATION_FORMS.some((form) => listCatalogStrengthsMg(name, form).length > 0),
    )
    .map(({ name }) => name);

  // Valtoco is sold in kits that are named for the whole dose.
  expect(namesWithStrengths).toEqual(['Valtoco']);
});

test('every form in the catalog can be chosen in the app', () => {
  expect(MEDICATION_FORMS).toEqual(
    expect.arrayContaining(catalog.flatMap(({ forms }) => Object.keys(forms))),
  );
});

test.each([
  ['Keppra', 500, 'mg', '261336'],
  ['Keppra', 500, 'mcg', null],
  ['Valproate', 250, 'mg', null],
  ['My own', 500, 'mg', null],
])('the code of %s %i %s is %s', (name, strength, unit, expectedCode) => {
  expect(findTermCode(name, 'pill', strength, unit)).toBe(expectedCode);
});
