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
    sentence_name: fasting glucose
    specimen: serum_or_plasma
    loinc: 14771-0
    aliases: [Fasting glucose, "Glucose, Fasting", Fasting Blood Glucose, Fasting Plasma Glucose, Fasting Blood Sugar,
      Fasting Sugar, "Blood Sugar, Fasting", "Blood Glucose, Fasting", Fasting Venous Glucose, Glucose (F),
      Blood Sugar (F), Glucose (Fast), FBG, FBS, FPG, Fasting Glucose Level, Glucose Fasting (F)]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.05551}]
    direction: lower_better
    default_range: {low: 3.88, high: 6.0}
    plausible_range: {low: 0.5, high: 80}
    critical_limits: {low: 2.8, high: 26.9}

  - code: glucose
    name: Glucose (random or timing not stated)
    sentence_name: glucose
    specimen: serum_or_plasma
    loinc: 14749-6
    aliases: [Glucose (random or timing not stated), Glucose, Blood Glucose, Blood Sugar, Glu, Gluc, Random Glucose,
      "Glucose, Random", Random Blood Glucose, Random Plasma Glucose, Random Blood Sugar, "Blood Sugar, Random",
      Glucose (R), RBS, RBG, Non-fasting Glucose, "Glucose, Non-fasting", Casual Glucose, Glucose Level,
      Postprandial Glucose, Post Prandial Glucose, "Glucose, Postprandial", "Glucose, Post Prandial",
      Post Prandial Blood Sugar, "Blood Sugar, Post Prandial", Glucose (PP), Blood Sugar (PP), PPBS]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.05551}]
    direction: lower_better
    default_range: {low: 3.88, high: 7.79}
    plausible_range: {low: 0.5, high: 120}
    critical_limits: {low: 2.8, high: 26.9}

  - code: glucose_ogtt_2h
    name: Glucose, 2 hours after 75 g load
    sentence_name: two-hour glucose
    specimen: serum_or_plasma
    loinc: 14995-5
    aliases: ["Glucose, 2 hours after 75 g load", 2 Hour Glucose, 2 Hr Glucose, 2h Glucose, "Glucose, 2 Hour",
      "Glucose, 2 Hours", Glucose 2 Hr, Glucose 2 Hrs, Glucose 2hr, Glucose 2h, Glucose 120 min, Glucose 120 mins,
      Glucose 120 minutes, 120 min Glucose, OGTT 2 Hour, OGTT 2 Hours, OGTT 2 Hr, OGTT 2h, OGTT 120 min, 2 Hour OGTT,
      GTT 2 Hour, GTT 2 Hr, 2 Hour Post Load Glucose, "Glucose, 2 Hour Post Load", 2 Hour Post Glucose,
      "Glucose Tolerance, 2 Hour"]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.05551}]
    direction: lower_better
    default_range: {low: 3.88, high: 7.79}
    plausible_range: {low: 0.5, high: 80}
    critical_limits: {low: 2.8, high: 26.9}

  - code: hba1c
    name: HbA1c
    sentence_name: HbA1c
    specimen: blood
    loinc: 4548-4
    aliases: [HbA1c, Hb A1c, A1c, HgbA1c, Hgb A1c, Haemoglobin A1c, Hemoglobin A1c, Glycated Haemoglobin,
      Glycated Hemoglobin, Glycosylated Haemoglobin, Glycosylated Hemoglobin, Glycated Hb, Glycosylated Hb,
      Glycohaemoglobin, Glycohemoglobin, Glycated Haemoglobin (HbA1c), Glycated Hemoglobin (HbA1c),
      Glycosylated Haemoglobin (HbA1c), Glycosylated Hemoglobin (HbA1c), HbA1c (NGSP), HbA1c (DCCT), HbA1c (IFCC),
      HbA1c (SI), IFCC HbA1c, DCCT HbA1c, NGSP HbA1c, HbA1c Level, Haemoglobin A1c Level - IFCC Standardised]
    canonical_unit: "%"
    other_units: [{unit: mmol/mol, factor: 0.09148, offset: 2.152}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 6.0}
    plausible_range: {low: 2.5, high: 22}
    source:
      title: Hemoglobin A1C (HbA1c) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/hemoglobin-a1c-hba1c-test/

  - code: estimated_average_glucose
    name: Estimated average glucose
    sentence_name: estimated average glucose
    specimen: blood
    loinc: 53553-4
    aliases: [Estimated average glucose, eAG, Estimated Average Glucose (eAG), Est. Average Glucose, Est. Avg Glucose,
      Estimated Avg Glucose, Average Glucose, Average Blood Glucose, Mean Blood Glucose, Mean Plasma Glucose,
      Estimated Mean Glucose]
    canonical_unit: mmol/L
    other_units: [{unit: mg/dL, factor: 0.05551}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 7.0}
    plausible_range: {low: 1, high: 35}
    source:
      title: Hemoglobin A1C (HbA1c) Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/hemoglobin-a1c-hba1c-test/

  - code: insulin
    name: Insulin
    sentence_name: insulin
    specimen: serum_or_plasma
    loinc: 20448-7
    aliases: [Insulin, Fasting Insulin, "Insulin, Fasting", Insulin (F), Insulin Level, Total Insulin]
    canonical_unit: mIU/L
    other_units:
      - {unit: uIU/mL, factor: 1}
      - {unit: mU/L, factor: 1}
      - {unit: uU/mL, factor: 1}
      - {unit: pmol/L, factor: 0.1667}
    direction: range
    default_range: {low: 2.6, high: 24.9}
    plausible_range: {low: 0, high: 1500}
    source:
      title: Insulin in Blood
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/insulin-in-blood/

  - code: c_peptide
    name: C-peptide
    sentence_name: C-peptide
    specimen: serum_or_plasma
    loinc: 14633-2
    aliases: [C-peptide, "C-Peptide, Fasting", Fasting C-Peptide, Connecting Peptide]
    canonical_unit: nmol/L
    other_units: [{unit: pmol/L, factor: 0.001}, {unit: ng/mL, factor: 0.3311}, {unit: ug/L, factor: 0.3311}]
    direction: range
    default_range: {low: 0.37, high: 1.47}
    plausible_range: {low: 0, high: 20}
    source:
      title: C-Peptide Test
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/c-peptide-test/

  - code: homa_ir
    name: HOMA-IR
    sentence_name: HOMA-IR
    specimen: serum_or_plasma
    loinc: 47214-2
    aliases: [HOMA-IR, HOMA, HOMA Index, HOMA-IR Index, HOMA-IR Score, HOMA Insulin Resistance,
      HOMA Insulin Resistance Index, Insulin Resistance (HOMA-IR), Insulin Resistance Index]
    canonical_unit: index
    other_units: [{unit: ratio, factor: 1}]
    direction: lower_better
    benign_flags: [low]
    default_range: {high: 2.5}
    plausible_range: {low: 0, high: 100}
    source:
      title: Insulin in Blood
      publisher: MedlinePlus (US National Library of Medicine)
      url: https://medlineplus.gov/lab-tests/insulin-in-blood/
