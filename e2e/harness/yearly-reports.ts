import { createMember, seedReport } from './member';

const LATEST_YEAR = 2026;

interface YearlySeries {
  name: string;
  /** Oldest first. */
  values: string[];
  unit: string;
  range: string;
}

export const RISING_LDL = {
  name: 'LDL Cholesterol',
  values: ['100', '112', '125'],
  unit: 'mg/dL',
  range: '< 130',
};

/** Creates a member with one report for each value, dated 12 March of consecutive years. */
export async function createMemberWithSeries({ name, values, unit, range }: YearlySeries) {
  const member = await createMember();
  for (const [index, value] of values.entries()) {
    const year = LATEST_YEAR - (values.length - 1 - index);
    await seedReport(member, { date: `${year}-03-12`, pages: [[[name, value, unit, range]]] });
  }
  return member;
}
