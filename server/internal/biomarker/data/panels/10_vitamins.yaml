code: vitamins
name: Vitamins
sentence_name: vitamin
source:
  title: How to Understand Your Lab Results
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
biomarkers:
  - code: vitamin_d_25_oh
    name: Vitamin D (25-hydroxy, total)
    sentence_name: Vitamin D (25-hydroxy, total)
    specimen: serum_or_plasma
    loinc: 62292-8
    aliases: ["Vitamin D (25-hydroxy, total)"]
    canonical_unit: ng/mL
    other_units: [{unit: ug/L, factor: 1}, {unit: nmol/L, factor: 0.4006}]
    direction: range
    source:
      title: Vitamin D Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/vitamin-d-test/

  - code: vitamin_b12
    name: Vitamin B12
    sentence_name: Vitamin B12
    specimen: serum_or_plasma
    loinc: 14685-2
    aliases: [Vitamin B12]
    canonical_unit: pmol/L
    other_units: [{unit: pg/mL, factor: 0.7378}, {unit: ng/L, factor: 0.7378}]
    direction: range
    source:
      title: Vitamin B Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/vitamin-b-test/

  - code: folate
    name: Folate
    sentence_name: Folate
    specimen: serum_or_plasma
    loinc: 14732-2
    aliases: [Folate]
    canonical_unit: nmol/L
    other_units: [{unit: ng/mL, factor: 2.266}, {unit: ug/L, factor: 2.266}]
    direction: range
    source:
      title: Vitamin B Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/vitamin-b-test/
