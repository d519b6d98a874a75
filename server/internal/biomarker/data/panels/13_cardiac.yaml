code: cardiac
name: Heart markers
sentence_name: heart marker
source:
  title: How to Understand Your Lab Results
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/how-to-understand-your-lab-results/
biomarkers:
  - code: homocysteine
    name: Homocysteine
    sentence_name: Homocysteine
    specimen: serum_or_plasma
    loinc: 13965-9
    aliases: [Homocysteine]
    canonical_unit: umol/L
    other_units: [{unit: mg/L, factor: 7.397}]
    direction: range
    source:
      title: Homocysteine Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/homocysteine-test/

  - code: hs_troponin_i
    name: High-sensitivity troponin I
    sentence_name: High-sensitivity troponin I
    specimen: serum_or_plasma
    loinc: 89579-7
    aliases: [High-sensitivity troponin I]
    canonical_unit: ng/L
    other_units: [{unit: pg/mL, factor: 1}, {unit: ng/mL, factor: 1000}, {unit: ug/L, factor: 1000}]
    direction: range
    source:
      title: Troponin Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/troponin-test/

  - code: hs_troponin_t
    name: High-sensitivity troponin T
    sentence_name: High-sensitivity troponin T
    specimen: serum_or_plasma
    loinc: 67151-1
    aliases: [High-sensitivity troponin T]
    canonical_unit: ng/L
    other_units: [{unit: pg/mL, factor: 1}, {unit: ng/mL, factor: 1000}, {unit: ug/L, factor: 1000}]
    direction: range
    source:
      title: Troponin Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/troponin-test/

  - code: nt_probnp
    name: NT-proBNP
    sentence_name: NT-proBNP
    specimen: serum_or_plasma
    loinc: 33762-6
    aliases: [NT-proBNP]
    canonical_unit: pg/mL
    other_units: [{unit: ng/L, factor: 1}, {unit: pmol/L, factor: 8.457}]
    direction: range
    source:
      title: Natriuretic Peptide Tests (BNP, NT-proBNP)
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/natriuretic-peptide-tests-bnp-nt-probnp/
