code: iron
name: Iron studies
sentence_name: iron
source:
  title: Iron Tests
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/iron-tests/
biomarkers:
  - code: iron
    name: Iron
    sentence_name: iron
    specimen: serum_or_plasma
    loinc: 14798-3
    aliases: [Iron, Fe, "Iron, Total", Total Iron, Iron (Fe), Iron Level]
    canonical_unit: umol/L
    other_units: [{unit: ug/dL, factor: 0.1791}]
    direction: range
    female_range: {low: 9, high: 30}
    male_range: {low: 11, high: 32}
    plausible_range: {low: 0.3, high: 200}

  - code: tibc
    name: Total iron-binding capacity (TIBC)
    sentence_name: total iron-binding capacity
    specimen: serum_or_plasma
    loinc: 14800-7
    aliases: [Total iron-binding capacity (TIBC), TIBC, Total Iron Binding Capacity, Iron Binding Capacity,
      "Iron Binding Capacity, Total", Iron Bind. Cap. (TIBC), Total Iron Binding Cap]
    canonical_unit: umol/L
    other_units: [{unit: ug/dL, factor: 0.1791}]
    direction: range
    default_range: {low: 44, high: 80}
    plausible_range: {low: 5, high: 180}

  - code: uibc
    name: Unsaturated iron-binding capacity (UIBC)
    sentence_name: unsaturated iron-binding capacity
    specimen: serum_or_plasma
    loinc: 22753-8
    aliases: [Unsaturated iron-binding capacity (UIBC), UIBC, Unsaturated Iron Binding Capacity,
      "Iron Binding Capacity, Unsaturated", Unsat. Iron Binding Capacity, Latent Iron Binding Capacity]
    canonical_unit: umol/L
    other_units: [{unit: ug/dL, factor: 0.1791}]
    direction: range
    default_range: {low: 20, high: 66}
    plausible_range: {low: 0, high: 160}

  - code: transferrin
    name: Transferrin
    sentence_name: transferrin
    specimen: serum_or_plasma
    loinc: 3034-6
    aliases: [Transferrin, Transferrin Level, TRF]
    canonical_unit: g/L
    other_units: [{unit: mg/dL, factor: 0.01}]
    direction: range
    default_range: {low: 2, high: 3.6}
    plausible_range: {low: 0.1, high: 8}

  - code: transferrin_saturation
    name: Transferrin (iron) saturation
    sentence_name: transferrin saturation
    specimen: serum_or_plasma
    loinc: 14801-5
    aliases: [Transferrin (iron) saturation, Transferrin Saturation, Iron Saturation, TSAT, Saturation,
      Transferrin Sat, Iron Sat, Fe Saturation, Percent Saturation, Percent Transferrin Saturation,
      Transferrin Saturation Index, TIBC Saturation]
    canonical_unit: "%"
    direction: range
    female_range: {low: 15, high: 45}
    male_range: {low: 20, high: 50}
    plausible_range: {low: 0, high: 110}

  - code: ferritin
    name: Ferritin
    sentence_name: ferritin
    specimen: serum_or_plasma
    loinc: 2276-4
    aliases: [Ferritin, Ferritin Level]
    canonical_unit: ug/L
    other_units: [{unit: ng/mL, factor: 1}]
    direction: range
    female_range: {low: 15, high: 200}
    male_range: {low: 30, high: 400}
    plausible_range: {low: 0.3, high: 100000}
    source:
      title: Ferritin Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/ferritin-blood-test/
