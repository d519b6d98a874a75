- code: sodium
  name: Sodium
  sentence_name: sodium
  specimen: serum_or_plasma
  loinc: 2951-2
  aliases: [Sodium, Na, Sodium (Na), Sodium Level]
  canonical_unit: mmol/L
  other_units: [{unit: mEq/L, factor: 1}]
  direction: range
  default_range: {low: 135, high: 145}
  plausible_range: {low: 95, high: 200}
  critical_limits: {low: 126, high: 155}
  explanation:
    measures: Sodium is a salt that controls your body's water balance and helps nerves and muscles to work.
    high: High sodium usually means the body is short of water, rather than that you ate too much salt.
    low: Low sodium can relate to drinking a great deal of water, vomiting, diarrhoea or a heart, kidney or hormone condition.
    influences: Water tablets, some antidepressants and long spells of heavy sweating can shift sodium.

- code: potassium
  name: Potassium
  sentence_name: potassium
  specimen: serum_or_plasma
  loinc: 2823-3
  aliases: [Potassium, K, Potassium (K), Potassium Level]
  canonical_unit: mmol/L
  other_units: [{unit: mEq/L, factor: 1}]
  direction: range
  default_range: {low: 3.5, high: 5.1}
  plausible_range: {low: 1, high: 11}
  critical_limits: {low: 2.9, high: 6.0}
  explanation:
    measures: Potassium is a mineral that keeps your heartbeat steady and your muscles working.
    high: High potassium can relate to slower kidney function, supplements or some blood pressure medicines.
    low: Low potassium can relate to vomiting, diarrhoea or water tablets.
    influences: Potassium can read falsely high if you clench your fist during the draw or red cells break in the tube.

- code: chloride
  name: Chloride
  sentence_name: chloride
  specimen: serum_or_plasma
  loinc: 2075-0
  aliases: [Chloride, Cl, Chlorides, Chloride (Cl), Chloride Level]
  canonical_unit: mmol/L
  other_units: [{unit: mEq/L, factor: 1}]
  direction: range
  default_range: {low: 96, high: 108}
  plausible_range: {low: 55, high: 160}
  explanation:
    measures: Chloride is a salt that works with sodium to balance your body's fluids and acidity.
    high: High chloride can relate to dehydration, diarrhoea or the way the kidneys handle acid.
    low: Low chloride can relate to vomiting, water tablets or holding extra fluid.
    influences: Chloride usually moves in step with sodium, and a recent saline drip can raise it.

- code: bicarbonate
  name: Bicarbonate
  sentence_name: bicarbonate
  specimen: serum_or_plasma
  loinc: 1963-8
  aliases: [Bicarbonate, HCO3, Bicarb, CO2, Total CO2, "CO2, Total", TCO2, Carbon Dioxide, "Carbon Dioxide, Total",
    Total Carbon Dioxide, Bicarbonate (HCO3), Bicarbonate Level, CO2 Content, ECO2]
  canonical_unit: mmol/L
  other_units: [{unit: mEq/L, factor: 1}]
  direction: range
  default_range: {low: 22, high: 30}
  plausible_range: {low: 2, high: 65}
  explanation:
    measures: Bicarbonate, sometimes printed as carbon dioxide, keeps your blood from becoming too acidic.
    high: High bicarbonate can relate to vomiting, water tablets or a long-term breathing condition.
    low: Low bicarbonate can relate to diarrhoea, a kidney condition or a build-up of acid in the body.
    influences: Bicarbonate escapes from an opened or delayed sample, which can make it read slightly low.

- code: anion_gap
  name: Anion gap
  sentence_name: anion gap
  specimen: serum_or_plasma
  loinc: 33037-3
  aliases: [Anion gap, AGap, "Anion Gap, Calculated", An Gap]
  canonical_unit: mmol/L
  other_units: [{unit: mEq/L, factor: 1}]
  direction: range
  plausible_range: {low: -10, high: 60}
  source:
    title: Anion Gap Blood Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/anion-gap-blood-test/
  explanation:
    measures: The anion gap is a calculation from your blood salts that helps to show whether extra acid is present.
    high: A high anion gap can relate to acids from fasting, intense exercise, poorly controlled diabetes or reduced kidney function.
    low: A low anion gap is uncommon, and most often reflects low albumin or ordinary measurement variation.
    influences: Some labs include potassium in the anion gap and others do not, so only your own lab's range applies.

- code: magnesium
  name: Magnesium
  sentence_name: magnesium
  specimen: serum_or_plasma
  loinc: 2601-3
  aliases: [Magnesium, Mg, Magnesium (Mg), Total Magnesium, Magnesium Level]
  canonical_unit: mmol/L
  other_units: [{unit: mg/dL, factor: 0.4114}, {unit: mEq/L, factor: 0.5}]
  direction: range
  default_range: {low: 0.66, high: 1.07}
  plausible_range: {low: 0.1, high: 6}
  critical_limits: {low: 0.41, high: 2.02}
  source:
    title: Magnesium Blood Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/magnesium-blood-test/
  explanation:
    measures: Magnesium is a mineral that your muscles, nerves, heart rhythm and bones depend on.
    high: High magnesium is uncommon, and can relate to reduced kidney function or to laxatives and antacids that contain it.
    low: Low magnesium can relate to diarrhoea, regular alcohol, water tablets or long use of stomach acid medicines.
    influences: Most magnesium is stored inside cells and bone, so a damaged sample can read high and a blood level may not reflect your stores.
