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
    sentence_name: Iron
    specimen: serum_or_plasma
    loinc: 14798-3
    aliases: [Iron]
    canonical_unit: umol/L
    other_units: [{unit: ug/dL, factor: 0.1791}]
    direction: range

  - code: tibc
    name: Total iron-binding capacity (TIBC)
    sentence_name: Total iron-binding capacity (TIBC)
    specimen: serum_or_plasma
    loinc: 14800-7
    aliases: [Total iron-binding capacity (TIBC)]
    canonical_unit: umol/L
    other_units: [{unit: ug/dL, factor: 0.1791}]
    direction: range

  - code: transferrin
    name: Transferrin
    sentence_name: Transferrin
    specimen: serum_or_plasma
    loinc: 3034-6
    aliases: [Transferrin]
    canonical_unit: g/L
    other_units: [{unit: mg/dL, factor: 0.01}]
    direction: range

  - code: transferrin_saturation
    name: Transferrin (iron) saturation
    sentence_name: Transferrin (iron) saturation
    specimen: serum_or_plasma
    loinc: 14801-5
    aliases: [Transferrin (iron) saturation]
    canonical_unit: "%"
    direction: range

  - code: ferritin
    name: Ferritin
    sentence_name: Ferritin
    specimen: serum_or_plasma
    loinc: 2276-4
    aliases: [Ferritin]
    canonical_unit: ug/L
    other_units: [{unit: ng/mL, factor: 1}]
    direction: range
    source:
      title: Ferritin Blood Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/ferritin-blood-test/
