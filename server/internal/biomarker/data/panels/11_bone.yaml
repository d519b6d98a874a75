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
    sentence_name: calcium
    specimen: serum_or_plasma
    loinc: 2000-8
    aliases: [Calcium (total), Calcium, Ca, Total Calcium, Calcium (Ca), Calcium Level]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.2495}, {unit: mEq/L, factor: 0.5}]
    direction: range
    default_range: {low: 2.1, high: 2.6}
    plausible_range: {low: 0.7, high: 6}
    critical_limits: {low: 1.75, high: 3.22}

  - code: calcium_corrected
    name: Calcium (corrected for albumin)
    sentence_name: corrected calcium
    specimen: serum_or_plasma
    loinc: 29265-6
    aliases: [Calcium (corrected for albumin), Corrected Calcium, "Calcium, Corrected", Adjusted Calcium,
      "Calcium, Adjusted", Corr. Calcium, Calcium (Corr), Adj. Calcium, Calcium (Adj), Corrected Ca, Ca (Corrected),
      Ca (Corr), Albumin-Adjusted Calcium, Albumin-Corrected Calcium, Adjusted Calcium Concentration]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.2495}]
    direction: range
    default_range: {low: 2.1, high: 2.6}
    plausible_range: {low: 0.7, high: 6}
    critical_limits: {low: 1.75, high: 3.22}

  - code: phosphate
    name: Phosphate
    sentence_name: phosphate
    specimen: serum_or_plasma
    loinc: 14879-1
    aliases: [Phosphate, Phosphorus, Phosphorous, Inorganic Phosphate, Inorganic Phosphorus, "Phosphate, Inorganic",
      "Phosphorus, Inorganic", Phosphate (as Phosphorus), Phos, PO4, Phosphate Level, Inorganic Phosphate Level]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.3229}]
    direction: range
    default_range: {low: 0.8, high: 1.5}
    plausible_range: {low: 0.05, high: 8}
    source:
      title: Phosphate in Blood
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/phosphate-in-blood/

  - code: parathyroid_hormone
    name: Parathyroid hormone (intact)
    sentence_name: parathyroid hormone
    specimen: serum_or_plasma
    loinc: 14866-8
    aliases: [Parathyroid hormone (intact), PTH, iPTH, Intact PTH, "PTH, Intact", Parathyroid Hormone,
      Intact Parathyroid Hormone, Parathyroid Hormone (PTH), Parathormone]
    canonical_unit: pmol/L
    other_units: [{unit: pg/mL, factor: 0.1061}, {unit: ng/L, factor: 0.1061}]
    direction: range
    default_range: {low: 1.59, high: 6.9}
    plausible_range: {low: 0, high: 600}
    source:
      title: Parathyroid Hormone (PTH) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/parathyroid-hormone-pth-test/
