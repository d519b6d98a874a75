import { personalDetailsSchema } from './personal-details';

const heightSchema = personalDetailsSchema.shape.heightCm;

it.each([
  ['', null],
  ['  ', null],
  ['50', 50],
  [' 165 ', 165],
  ['165.5', 165.5],
  ['165,5', 165.5],
  ['272', 272],
])('parses the height "%s" as %s', (text, expectedHeight) => {
  expect(heightSchema.parse(text)).toBe(expectedHeight);
});

it.each(['49.9', '272.1', '1.65', '-170', `5'6"`, 'tall'])(
  'rejects the height "%s" and names the limits',
  (text) => {
    expect(heightSchema.safeParse(text).error?.issues[0].message).toBe(
      'Enter your height in centimetres, from 50 to 272.',
    );
  },
);
