- code: homocysteine
  name: Homocysteine
  sentence_name: homocysteine
  specimen: serum_or_plasma
  loinc: 13965-9
  aliases: [Homocysteine, Hcy, tHcy, Total Homocysteine, "Homocysteine, Total", Homocyst(e)ine,
    "Homocysteine, Cardiovascular"]
  canonical_unit: umol/L
  other_units: [{unit: mg/L, factor: 7.397}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 15}
  plausible_range: {low: 0.5, high: 500}
  source:
    title: Homocysteine Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/homocysteine-test/
  explanation:
    measures: Homocysteine is an amino acid that your body clears with the help of B vitamins.
    high: High homocysteine can relate to low folate, vitamin B12 or B6, reduced kidney function or genes, and is linked with artery disease.
    low: Low homocysteine is generally not a concern.
    influences: Smoking, coffee, a protein-rich meal and a delay in processing the sample can raise homocysteine.

- code: hs_troponin_i
  name: High-sensitivity troponin I
  sentence_name: high-sensitivity troponin I
  specimen: serum_or_plasma
  loinc: 89579-7
  aliases: [High-sensitivity troponin I, hs Troponin I, hs-TnI, hsTnI, hs-cTnI, hs Trop I,
    "Troponin I, High Sensitivity", Troponin I (hs), High Sensitive Troponin I, "Troponin I, High Sensitive",
    High Sensitivity Cardiac Troponin I]
  canonical_unit: ng/L
  other_units: [{unit: pg/mL, factor: 1}, {unit: ng/mL, factor: 1000}, {unit: ug/L, factor: 1000}]
  direction: lower_better
  benign_flags: [low]
  female_range: {high: 16}
  male_range: {high: 34}
  plausible_range: {low: 0, high: 500000}
  source:
    title: Troponin Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/troponin-test/
  explanation:
    measures: High-sensitivity troponin I detects tiny amounts of a protein that is released from heart muscle.
    high: High troponin I can relate to strain or injury of the heart muscle and should be seen by a doctor promptly. With chest pain or breathlessness, call 995.
    low: Low troponin I is expected, but a past result says nothing about symptoms that you have now.
    influences: Endurance exercise and reduced kidney function can raise troponin I, and each maker's test has its own cut-off.

- code: hs_troponin_t
  name: High-sensitivity troponin T
  sentence_name: high-sensitivity troponin T
  specimen: serum_or_plasma
  loinc: 67151-1
  aliases: [High-sensitivity troponin T, hs Troponin T, hs-TnT, hsTnT, hs-cTnT, hs Trop T,
    "Troponin T, High Sensitivity", Troponin T (hs), High Sensitive Troponin T, "Troponin T, High Sensitive",
    High Sensitivity Cardiac Troponin T, "Troponin T, 5th Generation"]
  canonical_unit: ng/L
  other_units: [{unit: pg/mL, factor: 1}, {unit: ng/mL, factor: 1000}, {unit: ug/L, factor: 1000}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 14}
  plausible_range: {low: 0, high: 100000}
  source:
    title: Troponin Test
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/troponin-test/
  explanation:
    measures: High-sensitivity troponin T measures traces of a protein that heart muscle cells let out when under stress.
    high: High troponin T can relate to heart muscle strain or damage, so a doctor should review it promptly. If you have chest discomfort or are short of breath, call 995.
    low: Low troponin T is the usual finding, though it describes only the moment when blood was taken.
    influences: Older age, kidney conditions, muscle disorders and a recent marathon can lift troponin T.

- code: nt_probnp
  name: NT-proBNP
  sentence_name: NT-proBNP
  specimen: serum_or_plasma
  loinc: 33762-6
  aliases: [NT-proBNP, NT-pro BNP, NTproBNP, proBNP, Pro-BNP, N-Terminal proBNP, N-Terminal pro-BNP,
    "proBNP, N-Terminal", N-Terminal pro B-Type Natriuretic Peptide, N-Terminal pro Brain Natriuretic Peptide,
    NT-pro B-Type Natriuretic Peptide]
  canonical_unit: pg/mL
  other_units: [{unit: ng/L, factor: 1}, {unit: pmol/L, factor: 8.457}]
  direction: lower_better
  benign_flags: [low]
  default_range: {high: 125}
  plausible_range: {low: 0, high: 200000}
  source:
    title: Natriuretic Peptide Tests (BNP, NT-proBNP)
    publisher: MedlinePlus (US National Library of Medicine)
    url: https://medlineplus.gov/lab-tests/natriuretic-peptide-tests-bnp-nt-probnp/
  explanation:
    measures: NT-proBNP is a substance that your heart releases when its walls are stretched.
    high: High NT-proBNP can relate to the heart working harder than usual, an irregular rhythm or reduced kidney function.
    low: Low NT-proBNP suggests that the heart was not under extra stretch when blood was taken.
    influences: NT-proBNP rises naturally with age, is higher in women, and reads lower with a higher body weight.
