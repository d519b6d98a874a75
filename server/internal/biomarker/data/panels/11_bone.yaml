code: bone
name: Bone minerals
sentence_name: bone mineral
source:
  title: Calcium Blood Test
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/calcium-blood-test/
biomarkers:
  - code: calcium
    name: Calcium (total)
    sentence_name: Calcium (total)
    specimen: serum_or_plasma
    loinc: 2000-8
    aliases: [Calcium (total)]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.2495}, {unit: mEq/L, factor: 0.5}]
    direction: range

  - code: calcium_corrected
    name: Calcium (corrected for albumin)
    sentence_name: Calcium (corrected for albumin)
    specimen: serum_or_plasma
    loinc: 29265-6
    aliases: [Calcium (corrected for albumin)]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.2495}]
    direction: range

  - code: phosphate
    name: Phosphate
    sentence_name: Phosphate
    specimen: serum_or_plasma
    loinc: 14879-1
    aliases: [Phosphate]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.3229}]
    direction: range
    source:
      title: Phosphate in Blood
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/phosphate-in-blood/

  - code: parathyroid_hormone
    name: Parathyroid hormone (intact)
    sentence_name: Parathyroid hormone (intact)
    specimen: serum_or_plasma
    loinc: 14866-8
    aliases: [Parathyroid hormone (intact)]
    canonical_unit: pmol/L
    other_units: [{unit: pg/mL, factor: 0.1061}, {unit: ng/L, factor: 0.1061}]
    direction: range
    source:
      title: Parathyroid Hormone (PTH) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/parathyroid-hormone-pth-test/
