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

  - code: bicarbonate
    name: Bicarbonate
    sentence_name: bicarbonate
    specimen: serum_or_plasma
    loinc: 1963-8
    aliases: [Bicarbonate, HCO3, Bicarb, CO2, Total CO2, "CO2, Total", TCO2, Carbon Dioxide, "Carbon Dioxide, Total",
      Total Carbon Dioxide, Bicarbonate (HCO3), Bicarbonate Level]
    canonical_unit: mmol/L
    other_units: [{unit: mEq/L, factor: 1}]
    direction: range
    default_range: {low: 22, high: 30}
    plausible_range: {low: 2, high: 65}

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
