import { buildBiomarker } from '@test/api/report-builders';

import { searchBiomarkers } from './biomarker-search';

const glucose = buildBiomarker({ name: 'Fasting glucose', aliases: ['FBS'] });
const ratio = buildBiomarker({ name: 'AST/ALT ratio', aliases: [] });
const ast = buildBiomarker({ name: 'AST', aliases: ['SGOT'] });
const biomarkers = [glucose, ratio, ast];

it('ranks an exact match above a prefix and a substring', () => {
  expect(searchBiomarkers(biomarkers, 'ast')).toEqual([ast, ratio, glucose]);
});

it('matches an alias regardless of case and punctuation', () => {
  expect(searchBiomarkers(biomarkers, 's.g.o.t')).toEqual([ast]);
});

it('returns the catalogue in order for an empty search', () => {
  expect(searchBiomarkers(biomarkers, '')).toEqual(biomarkers);
});
