- code: glucose_fasting
  name: Fasting glucose
  sentence_name: fasting glucose
  specimen: serum_or_plasma
  loinc: 14771-0
  aliases: [Fasting glucose, "Glucose, Fasting", Fasting Blood Glucose, Fasting Plasma Glucose, Fasting Blood Sugar,
    Fasting Sugar, "Blood Sugar, Fasting", "Blood Glucose, Fasting", Fasting Venous Glucose, Glucose (F),
    Blood Sugar (F), Glucose (Fast), FBG, FBS, FPG, Fasting Glucose Level, Glucose Fasting (F),
    "Glucose Tolerance, Fasting", OGTT Fasting, GTT Fasting, Glucose 0 min]
  canonical_unit: mmol/L
  other_units: [{unit: mg/dL, factor: 0.05551}]
  direction: lower_better
  default_range: {low: 3.88, high: 6.0}
  plausible_range: {low: 0.5, high: 80}
  critical_limits: {low: 2.8, high: 26.9}
  explanation:
    measures: Fasting glucose is the sugar in your blood after at least eight hours without food.
    high: High fasting glucose can relate to prediabetes or diabetes, which doctors confirm with a second test rather than one reading.
    low: Low fasting glucose can relate to a very long fast, alcohol or diabetes medicines.
    influences: Anything but water before the test, poor sleep, illness and steroid medicines can raise fasting glucose.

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
  explanation:
    measures: Glucose is the sugar that fuels your body, and this test shows its level at the moment blood was taken.
    high: High glucose may only reflect a recent meal, but can also relate to prediabetes or diabetes, which a fasting test or HbA1c helps to clarify.
    low: Low glucose can relate to missed meals, hard exercise, alcohol or medicines that lower blood sugar.
    influences: Glucose depends heavily on when and what you last ate, and it falls in a sample that waits too long.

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
  explanation:
    measures: Two-hour glucose shows how well your body has cleared a standard sugary drink from the blood.
    high: High two-hour glucose means sugar is cleared slowly, which can relate to prediabetes or diabetes, including diabetes in pregnancy.
    low: Low two-hour glucose can happen when the body releases more insulin than the drink needed.
    influences: Walking about during the wait, recent illness or a very low-carbohydrate diet beforehand can sway two-hour glucose.

- code: hba1c
  name: HbA1c
  sentence_name: HbA1c
  specimen: blood
  loinc: 4548-4
  aliases: [HbA1c, Hb A1c, A1c, HgbA1c, Hgb A1c, Haemoglobin A1c, Hemoglobin A1c, Glycated Haemoglobin,
    Glycated Hemoglobin, Glycosylated Haemoglobin, Glycosylated Hemoglobin, Glycated Hb, Glycosylated Hb,
    Glycohaemoglobin, Glycohemoglobin, Glycated Haemoglobin (HbA1c), Glycated Hemoglobin (HbA1c),
    Glycosylated Haemoglobin (HbA1c), Glycosylated Hemoglobin (HbA1c), HbA1c (NGSP), HbA1c (DCCT), HbA1c (IFCC),
    HbA1c (SI), IFCC HbA1c, DCCT HbA1c, NGSP HbA1c, HbA1c Level, Haemoglobin A1c Level - IFCC Standardised, GHb]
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
  explanation:
    measures: HbA1c reflects your average blood sugar over the past two to three months.
    high: High HbA1c means blood sugar has been running higher, which can relate to prediabetes or diabetes.
    low: Low HbA1c is seldom a concern, though it can reflect red cells being replaced faster than usual.
    influences: Diet, activity and weight move HbA1c over months, while low iron, thalassaemia, pregnancy or recent blood loss can make it misleading.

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
  explanation:
    measures: Estimated average glucose restates your HbA1c in the units that a home glucose meter uses.
    high: "A high estimated average glucose says the same as a high HbA1c: blood sugar has been raised over recent months."
    low: A low estimated average glucose follows from a low HbA1c and does not show whether you have had sugar dips.
    influences: Estimated average glucose is calculated rather than measured, so anything that distorts HbA1c distorts it too.

- code: insulin
  name: Insulin
  sentence_name: insulin
  specimen: serum_or_plasma
  loinc: 20448-7
  aliases: [Insulin, Fasting Insulin, "Insulin, Fasting", Insulin (F), Insulin Level, Total Insulin, Intact Insulin]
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
  explanation:
    measures: Insulin is the hormone from your pancreas that moves sugar out of the blood and into cells.
    high: High fasting insulin can mean the body needs more of it to keep sugar steady, which is known as insulin resistance.
    low: Low insulin is common in lean, active people, but alongside high glucose it can mean the pancreas is making too little.
    influences: Insulin climbs several times over after food, so the usual range applies only to a fasting sample.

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
  explanation:
    measures: C-peptide is released together with insulin, so it shows how much insulin your own pancreas makes.
    high: High C-peptide can relate to insulin resistance, or to the kidneys clearing it more slowly.
    low: Low C-peptide can follow a long fast, or can mean the pancreas is producing little insulin.
    influences: A recent meal raises C-peptide, so it is read beside a glucose result from the same sample.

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
  explanation:
    measures: HOMA-IR is a score, worked out from fasting glucose and insulin, that estimates how well your body responds to insulin.
    high: A high HOMA-IR suggests insulin resistance, which can relate to weight around the waist, inactivity or polycystic ovary syndrome.
    low: A low HOMA-IR usually means your body responds well to insulin.
    influences: HOMA-IR is only meaningful after a proper fast, and its cut-off differs between labs and populations.
