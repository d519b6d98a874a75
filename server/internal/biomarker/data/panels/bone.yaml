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
  explanation:
    measures: Total calcium measures a mineral in your blood that bones, nerves, muscles and the heart rely on.
    high: High calcium can relate to overactive parathyroid glands, dehydration or a lot of calcium or vitamin D supplements, and is usually rechecked.
    low: Low calcium often reflects low albumin, and can also relate to low vitamin D, low magnesium or a kidney condition.
    influences: Much of the calcium in blood rides on albumin, so protein levels and a tight tourniquet can sway it.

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
  explanation:
    measures: Corrected calcium is your calcium result adjusted for the amount of albumin available to carry it.
    high: High corrected calcium can relate to the parathyroid glands, supplements or certain water tablets, and doctors look further if it persists.
    low: Low corrected calcium can relate to a shortage of vitamin D, underactive parathyroid glands or reduced kidney function.
    influences: Corrected calcium comes from a formula that differs between labs and is less exact when albumin is far from usual.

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
  explanation:
    measures: Phosphate is a mineral that pairs with calcium to build bone and helps cells to store energy.
    high: High phosphate can relate to reduced kidney function, a lot of vitamin D or underactive parathyroid glands.
    low: Low phosphate can relate to low vitamin D, regular alcohol, antacids or overactive parathyroid glands.
    influences: Phosphate drops after a starchy meal and is naturally higher in children.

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
  explanation:
    measures: Parathyroid hormone comes from four small glands in your neck and keeps blood calcium steady.
    high: High parathyroid hormone is often a response to low vitamin D or reduced kidney function, and sometimes relates to an overactive gland.
    low: Low parathyroid hormone can be a natural response to high calcium, or can follow neck surgery.
    influences: Parathyroid hormone varies through the day and is best read beside calcium from the same sample.
