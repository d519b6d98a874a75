code: glucose
name: Blood sugar
sentence_name: blood sugar
source:
  title: Blood Glucose Test
  publisher: MedlinePlus (US National Library of Medicine)
  url: https://medlineplus.gov/lab-tests/blood-glucose-test/
biomarkers:
  - code: glucose_fasting
    name: Fasting glucose
    sentence_name: Fasting glucose
    specimen: serum_or_plasma
    loinc: 14771-0
    aliases: [Fasting glucose]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.05551}]
    direction: range

  - code: glucose
    name: Glucose (random or timing not stated)
    sentence_name: Glucose (random or timing not stated)
    specimen: serum_or_plasma
    loinc: 14749-6
    aliases: [Glucose (random or timing not stated)]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.05551}]
    direction: range

  - code: glucose_ogtt_2h
    name: Glucose, 2 hours after 75 g load
    sentence_name: Glucose, 2 hours after 75 g load
    specimen: serum_or_plasma
    loinc: 14995-5
    aliases: ["Glucose, 2 hours after 75 g load"]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.05551}]
    direction: range

  - code: hba1c
    name: HbA1c
    sentence_name: HbA1c
    specimen: blood
    loinc: 4548-4
    aliases: [HbA1c]
    canonical_unit: "%"
    other_units: [{unit: mmol/mol, factor: 0.09148, offset: 2.152}]
    direction: range
    source:
      title: Hemoglobin A1C (HbA1c) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/hemoglobin-a1c-hba1c-test/

  - code: estimated_average_glucose
    name: Estimated average glucose
    sentence_name: Estimated average glucose
    specimen: blood
    loinc: 53553-4
    aliases: [Estimated average glucose]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.05551}]
    direction: range

  - code: insulin
    name: Insulin
    sentence_name: Insulin
    specimen: serum_or_plasma
    loinc: 20448-7
    aliases: [Insulin]
    canonical_unit: mIU/L
    other_units:
      - {unit: uIU/mL, factor: 1}
      - {unit: mU/L, factor: 1}
      - {unit: uU/mL, factor: 1}
      - {unit: pmol/L, factor: 0.1667}
    direction: range
    source:
      title: Insulin in Blood
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/insulin-in-blood/

  - code: c_peptide
    name: C-peptide
    sentence_name: C-peptide
    specimen: serum_or_plasma
    loinc: 14633-2
    aliases: [C-peptide]
    canonical_unit: nmol/L
    other_units: [{unit: pmol/L, factor: 0.001}, {unit: ng/mL, factor: 0.3311}, {unit: ug/L, factor: 0.3311}]
    direction: range
    source:
      title: C-Peptide Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/c-peptide-test/

  - code: homa_ir
    name: HOMA-IR
    sentence_name: HOMA-IR
    specimen: serum_or_plasma
    loinc: 47214-2
    aliases: [HOMA-IR]
    canonical_unit: index
    direction: range
