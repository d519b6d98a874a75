import { suggestConditions } from './condition-suggestions';

const conditions = [
  { name: 'Diabetes', aliases: ['high blood sugar'] },
  { name: 'High blood pressure', aliases: ['hypertension'] },
];

describe('suggestConditions', () => {
  it.each([
    ['everything before typing', '', ['Diabetes', 'High blood pressure']],
    ['by the start of a word', ' PRES', ['High blood pressure']],
    ['by alias', 'hyperten', ['High blood pressure']],
    ['a name before an alias', 'high', ['High blood pressure', 'Diabetes']],
    ['nothing once a name is complete', 'diabetes', []],
    ['nothing for other text', 'lupus', []],
  ])('suggests %s', (_name, typedText, expectedNames) => {
    expect(suggestConditions(conditions, typedText)).toEqual(expectedNames);
  });
});
