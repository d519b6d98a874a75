export type TypedNumber =
  | { status: 'number'; value: number; decimals: number }
  /** Each reading is written as it could be typed without ambiguity. */
  | { status: 'ambiguous'; wholeReading: string; decimalReading: string }
  | { status: 'invalid' };

type TypedResult = TypedNumber | { status: 'text'; text: string };

// The limit of ResultRowUpdate.valueDecimals in server/openapi.yaml.
const MAX_DECIMALS = 6;

/** The comma in "1,234" groups thousands in Singapore, and is the decimal key on other keypads. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2},\d{3}$/;

/** Each pattern captures the integer part and the fraction. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/, // 5.4, 5,4, .5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,234,567.8
  /^([1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/, // 2,50,000
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/, // 1.234,5
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/, // 250 000
];

/** An optional comparator, then only the characters of a number. */
const NUMERIC_RESULT_PATTERN = /^([<>]=?|[≤≥])? ?(-?[\d., ]*)$/;

// NFKC on the whole input would also turn the superscript of 10⁵ into a digit.
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;

/** Converts full-width characters, typographic minus signs and runs of whitespace to ASCII. */
function normalizeInput(input: string): string {
  return input
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

export function parseTypedNumber(input: string): TypedNumber {
  const text = normalizeInput(input);
  const sign = text.startsWith('-') ? '-' : '';
  const magnitude = text.slice(sign.length).trim();
  if (AMBIGUOUS_PATTERN.test(magnitude)) {
    return {
      status: 'ambiguous',
      wholeReading: text.replace(',', ''),
      decimalReading: text.replace(',', '.'),
    };
  }
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(magnitude)).find(Boolean);
  const [, integerPart = '', fraction = ''] = match ?? [];
  if (integerPart + fraction === '' || fraction.length > MAX_DECIMALS) return { status: 'invalid' };
  return {
    status: 'number',
    value: Number(`${sign}${integerPart.replace(/\D/g, '')}.${fraction}`),
    decimals: fraction.length,
  };
}

/**
 * Parses a number, a comparator result such as "< 0,5", or free text, which the server validates.
 * A trailing `unit` is ignored.
 */
export function parseTypedResult(input: string, unit: string): TypedResult {
  const fullText = normalizeInput(input);
  const unitSuffix = normalizeInput(unit).toLowerCase();
  const hasUnit = unitSuffix !== '' && fullText.toLowerCase().endsWith(unitSuffix);
  const text = hasUnit ? fullText.slice(0, -unitSuffix.length).trim() : fullText;

  const match = NUMERIC_RESULT_PATTERN.exec(text);
  if (!match) return { status: 'text', text: fullText };
  const [, comparator, operand = ''] = match;
  const number = parseTypedNumber(operand);
  if (!comparator || number.status !== 'number') return number;
  return { status: 'text', text: `${comparator}${number.value.toFixed(number.decimals)}` };
}
