- code: vitamin_d_25_oh
  name: Vitamin D (25-hydroxy, total)
  sentence_name: vitamin D
  specimen: serum_or_plasma
  loinc: 62292-8
  aliases: ["Vitamin D (25-hydroxy, total)", Vitamin D, Vit D, "Vitamin D, Total", Total Vitamin D, 25-OH Vitamin D,
    25-OH Vit D, 25(OH)D, 25-OHD, "25-OH Vitamin D, Total", Total 25-OH Vitamin D, 25-Hydroxy Vitamin D,
    25-Hydroxyvitamin D, "25-Hydroxy Vitamin D, Total", "25-Hydroxyvitamin D, Total", Total 25-Hydroxyvitamin D,
    "Vitamin D, 25-Hydroxy", "Vitamin D, 25-OH", "Vit D, 25-OH", "Vitamin D, 25-OH, Total", Vitamin D Total (25-OH),
    "Vitamin D Total, 25-Hydroxy", Vitamin D Level]
  canonical_unit: ng/mL
  other_units: [{unit: ug/L, factor: 1}, {unit: nmol/L, factor: 0.4006}]
  direction: higher_better
  default_range: {low: 30, high: 100}
  plausible_range: {low: 1, high: 500}
  source:
    title: Vitamin D Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/vitamin-d-test/
  explanation:
    measures: The 25-hydroxy vitamin D test shows your store of the vitamin that helps you absorb calcium and keep bones strong.
    high: High vitamin D almost always comes from large doses of supplements, and can raise blood calcium.
    low: Low vitamin D is common even in sunny Singapore, and can relate to indoor days, covering up or eating few foods that contain it.
    influences: Time outdoors, skin tone, body weight, oily fish and supplements all sway vitamin D.

- code: vitamin_b12
  name: Vitamin B12
  sentence_name: vitamin B12
  specimen: serum_or_plasma
  loinc: 14685-2
  aliases: [Vitamin B12, B12, Vit B12, Vitamin B-12, Vit B-12, Cobalamin, Cyanocobalamin, Vitamin B12 (Cobalamin),
    Vitamin B12 (Cyanocobalamin), Total B12, Total Vitamin B12, Vitamin B12 Level]
  canonical_unit: pmol/L
  other_units: [{unit: pg/mL, factor: 0.7378}, {unit: ng/L, factor: 0.7378}]
  direction: range
  default_range: {low: 145, high: 700}
  plausible_range: {low: 10, high: 15000}
  source:
    title: Vitamin B Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/vitamin-b-test/
  explanation:
    measures: Vitamin B12 is a nutrient from animal foods that your nerves and red blood cells need.
    high: High vitamin B12 usually reflects supplements or injections, and otherwise can relate to a liver, kidney or blood condition.
    low: Low vitamin B12 can relate to a vegetarian or vegan diet, or to the stomach absorbing less of it.
    influences: Long use of metformin or stomach acid medicines can lower vitamin B12.

- code: folate
  name: Folate
  sentence_name: folate
  specimen: serum_or_plasma
  loinc: 14732-2
  aliases: [Folate, Folic Acid, Folate (Folic Acid), Vitamin B9, Folate Level]
  canonical_unit: nmol/L
  other_units: [{unit: ng/mL, factor: 2.266}, {unit: ug/L, factor: 2.266}]
  direction: higher_better
  benign_flags: [high]
  default_range: {low: 9}
  plausible_range: {low: 0.5, high: 250}
  source:
    title: Vitamin B Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/vitamin-b-test/
  explanation:
    measures: Folate is a B vitamin, found in leafy greens and beans, that your body uses to make new cells.
    high: High folate usually comes from supplements or fortified foods and is not generally a concern.
    low: Low folate can relate to eating few vegetables, regular alcohol, poor absorption or the extra needs of pregnancy.
    influences: Folate in blood reflects the last few days of eating, so one meal or multivitamin can lift it.
