import { relativeSchema } from './relative-form';

function parseOnsetAge(onsetAge: string) {
  return relativeSchema.safeParse({ relation: 'parent', condition: 'Gout', onsetAge });
}

describe('relativeSchema', () => {
  it.each([
    ['', null],
    ['0', 0],
    [' 52 ', 52],
    ['120', 120],
  ])('reads the age "%s" as %s', (text, expectedAge) => {
    expect(parseOnsetAge(text).data?.onsetAge).toBe(expectedAge);
  });

  it.each(['121', '-1', '52.5', '1e2', '50s'])('rejects the age "%s"', (text) => {
    expect(parseOnsetAge(text).error?.issues[0]?.message).toBe(
      'Enter a whole number from 0 to 120.',
    );
  });
});
