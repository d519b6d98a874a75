code: electrolytes
name: Electrolytes
sentence_name: electrolyte
source:
  title: Electrolyte Panel
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/electrolyte-panel/
biomarkers:
  - code: sodium
    name: Sodium
    sentence_name: Sodium
    specimen: serum_or_plasma
    loinc: 2951-2
    aliases: [Sodium]
    canonical_unit: mmol/L
    other_units: [{unit: mEq/L, factor: 1}]
    direction: range

  - code: potassium
    name: Potassium
    sentence_name: Potassium
    specimen: serum_or_plasma
    loinc: 2823-3
    aliases: [Potassium]
    canonical_unit: mmol/L
    other_units: [{unit: mEq/L, factor: 1}]
    direction: range

  - code: chloride
    name: Chloride
    sentence_name: Chloride
    specimen: serum_or_plasma
    loinc: 2075-0
    aliases: [Chloride]
    canonical_unit: mmol/L
    other_units: [{unit: mEq/L, factor: 1}]
    direction: range

  - code: bicarbonate
    name: Bicarbonate
    sentence_name: Bicarbonate
    specimen: serum_or_plasma
    loinc: 1963-8
    aliases: [Bicarbonate]
    canonical_unit: mmol/L
    other_units: [{unit: mEq/L, factor: 1}]
    direction: range

  - code: anion_gap
    name: Anion gap
    sentence_name: Anion gap
    specimen: serum_or_plasma
    loinc: 33037-3
    aliases: [Anion gap]
    canonical_unit: mmol/L
    other_units: [{unit: mEq/L, factor: 1}]
    direction: range
    source:
      title: Anion Gap Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/anion-gap-blood-test/

  - code: magnesium
    name: Magnesium
    sentence_name: Magnesium
    specimen: serum_or_plasma
    loinc: 2601-3
    aliases: [Magnesium]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.4114}, {unit: mEq/L, factor: 0.5}]
    direction: range
    source:
      title: Magnesium Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/magnesium-blood-test/
